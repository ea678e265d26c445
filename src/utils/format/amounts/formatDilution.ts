import type { Dilution, DilutionRefusal } from '../../chemistry/solutions/completeDilution';
import { convertFromBaseUnit, getBaseUnit, type Unit } from '../../chemistry/stoichiometry/units';
import { formatSignificant } from '../formatNumber';
import { formatQuantity, formatTypedValue } from '../formatQuantity';
import { createStep, formatScaled, type ToolAnswer } from './toolAnswer';

type QuantityName = keyof Dilution;

interface SolvedDilution {
  dilution: Dilution;
  dilutionFactor: number;
  /** The quantity that was left empty, and the unit chosen for it. */
  unknown: { name: QuantityName; unit: Unit };
}

export const DILUTION_LABELS: Record<QuantityName, string> = {
  stockConcentration: 'Stock concentration',
  stockVolume: 'Stock volume',
  finalConcentration: 'Final concentration',
  finalVolume: 'Final volume',
};

export const DILUTION_SYMBOLS: Record<QuantityName, string> = {
  stockConcentration: 'c₁',
  stockVolume: 'V₁',
  finalConcentration: 'c₂',
  finalVolume: 'V₂',
};

export const DILUTION_REFUSAL_MESSAGES: Record<DilutionRefusal, string> = {
  concentration_rises:
    'The final concentration is higher than the stock’s, and adding solvent only lowers it. Use a stronger stock, or check that the two are not swapped.',
  volume_falls:
    'The final volume is smaller than the stock volume, and adding solvent only increases it. Check the units, and that the two are not swapped.',
};

/** For each unknown: the two quantities to multiply, then the one to divide by. */
const OPERANDS: Record<QuantityName, QuantityName[]> = {
  stockConcentration: ['finalConcentration', 'finalVolume', 'stockVolume'],
  stockVolume: ['finalConcentration', 'finalVolume', 'stockConcentration'],
  finalConcentration: ['stockConcentration', 'stockVolume', 'finalVolume'],
  finalVolume: ['stockConcentration', 'stockVolume', 'finalConcentration'],
};

function formatExpression([left, right, divisor]: string[]): string {
  return `${left} × ${right} ÷ ${divisor}`;
}

export function formatDilution(
  { dilution, dilutionFactor, unknown }: SolvedDilution,
  sigFigs: number,
): ToolAnswer {
  const operands = OPERANDS[unknown.name];
  const symbol = DILUTION_SYMBOLS[unknown.name];
  const baseValue = dilution[unknown.name];
  const operandTexts = operands.map(name =>
    formatTypedValue(dilution[name], name.endsWith('Volume') ? 'L' : 'mol/L'),
  );
  const measureText = `Measure ${formatScaled(dilution.stockVolume, 'L', sigFigs)} of stock`;
  const isUndiluted = dilutionFactor === 1;

  return {
    results: [
      {
        name: DILUTION_LABELS[unknown.name],
        value: formatQuantity(convertFromBaseUnit(baseValue, unknown.unit), sigFigs),
      },
    ],
    instruction: isUndiluted
      ? `${measureText} and use it as it is`
      : `${measureText} and make up to ${formatScaled(dilution.finalVolume, 'L', sigFigs)}`,
    note: isUndiluted
      ? 'The stock already has the final concentration.'
      : `A ${formatSignificant(dilutionFactor, sigFigs)}-fold dilution. Add the stock to part of the solvent, then fill to the mark.`,
    steps: [
      {
        title: 'The moles of solute stay the same',
        lines: [
          {
            text: `c₁V₁ = c₂V₂, so ${symbol} = ${formatExpression(operands.map(name => DILUTION_SYMBOLS[name]))}`,
          },
        ],
      },
      createStep(
        `Solve for ${symbol}`,
        `${symbol} = ${formatExpression(operandTexts)}`,
        formatQuantity({ value: baseValue, unit: getBaseUnit(unknown.unit) }, sigFigs),
      ),
    ],
  };
}
