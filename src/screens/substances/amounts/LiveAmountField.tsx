import type { ComponentProps, ReactElement } from 'react';
import { parsePositiveNumber } from '../../../utils/chemistry/stoichiometry/parseNumber';
import { formatNumberError } from '../../../utils/format/formatNumberError';
import { AmountField } from '../../components/AmountField';
import { useSettledMessage } from './useSettledMessage';

export function getAmountError(text: string, unit: string): string | null {
  const result = parsePositiveNumber(text, unit);
  return result.ok || result.error.kind === 'empty' ? null : formatNumberError(result.error);
}

/** An optional positive amount that is checked while the user types. */
export function LiveAmountField<Unit extends string>(
  props: ComponentProps<typeof AmountField<Unit>> & { value: string },
): ReactElement {
  const errorMessage = useSettledMessage(
    getAmountError(props.value, props.unit) ?? props.errorMessage ?? null,
  );
  return <AmountField {...props} errorMessage={errorMessage} />;
}
