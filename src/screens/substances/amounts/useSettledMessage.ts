import { useEffect, useState } from 'react';

export const SETTLE_DELAY_MS = 600;

/**
 * Returns message once it has stayed the same for a moment, and null until then. A form that
 * calculates while the user types would otherwise reject the "0" that begins "0.5".
 */
export function useSettledMessage(message: string | null): string | null {
  const [settledMessage, setSettledMessage] = useState<string | null>(null);
  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSettledMessage(message), SETTLE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setSettledMessage(null);
    };
  }, [message]);
  return message === settledMessage ? message : null;
}
