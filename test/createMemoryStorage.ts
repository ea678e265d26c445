import type { Storage } from '../src/api/services';

/** Android writes a larger value without an error, and then fails to read it. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export interface MemoryStorage extends Storage {
  values: Map<string, string>;
  faults: {
    isReadFailing: boolean;
    isWriteFailing: boolean;
    delayMs: number;
    /** Limits the failures to one key. */
    failingKey: string | null;
  };
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const faults: MemoryStorage['faults'] = {
    isReadFailing: false,
    isWriteFailing: false,
    delayMs: 0,
    failingKey: null,
  };

  async function applyFaults(isFailing: boolean, key: string) {
    const isRejected = isFailing && (faults.failingKey ?? key) === key;
    if (faults.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delayMs));
    }
    if (isRejected) {
      throw new Error(`Storage access failed for key "${key}"`);
    }
  }

  return {
    values,
    faults,
    async getItem(key) {
      await applyFaults(faults.isReadFailing, key);
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
        throw new Error(`The value of key "${key}" is too large to read`);
      }
      return value;
    },
    async setItem(key, value) {
      await applyFaults(faults.isWriteFailing, key);
      values.set(key, value);
    },
    async removeItem(key) {
      await applyFaults(faults.isWriteFailing, key);
      values.delete(key);
    },
  };
}
