import type { Solution } from '../../../chemistry/stoichiometry/form/solveForm';
import {
  convertFromBaseUnit,
  convertToBaseUnit,
  type Quantity,
  type Unit,
} from '../../../chemistry/stoichiometry/units';
import { formatTypedQuantity, formatTypedValue } from '../../formatQuantity';
import type { WorkedLine } from '../../workedStep';
import type { RowFormatter } from '../createRowFormatter';

export interface StepContext {
  solution: Solution;
  rows: RowFormatter[];
  /** Writes a computed value in exactly this unit. */
  formatValue: (value: number, unit: string) => string;
}

/** Restates a typed quantity in the unit that the working needs: "35.23 mL = 0.03523 L". */
export function restateQuantity(
  quantity: Quantity,
  unit: Unit,
): { text: string; lines: WorkedLine[] } {
  const text = formatTypedQuantity(convertFromBaseUnit(convertToBaseUnit(quantity), unit));
  const lines =
    quantity.unit === unit ? [] : [{ text: `${formatTypedQuantity(quantity)} = ${text}` }];
  return { text, lines };
}

export function formatMolarVolume({ solution, formatValue }: StepContext): string {
  const { preset, molarVolumeLPerMol } = solution.conditions;
  return (preset ? formatTypedValue : formatValue)(molarVolumeLPerMol, 'L/mol');
}
