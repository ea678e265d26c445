import type { NumberError } from '../chemistry/stoichiometry/parseNumber';
import { formatTypedQuantity } from './formatQuantity';

export function formatNumberError(error: NumberError): string {
  switch (error.kind) {
    case 'empty':
      return 'Enter a number.';
    case 'not_a_number':
      return 'Enter a number, such as 1.5 or 2e-3.';
    case 'unit_in_text':
      return 'Enter only the number. Its unit is shown beside the field.';
    case 'zero':
      return 'Enter a number greater than zero.';
    case 'negative':
      return 'This cannot be negative.';
    case 'too_small':
      return 'This number is too small to calculate with.';
    case 'too_large':
      return `Enter at most ${formatTypedQuantity({ value: error.maximum, unit: error.unit })}.`;
    case 'ambiguous_comma':
      return `Do you mean ${error.groupedText} or ${error.decimalText}? Type it without the comma.`;
  }
}
