import type {
  Composition,
  CompositionResult,
  FormulaFit,
} from '../chemistry/composition/findFormula';
import type { ElementError } from '../chemistry/composition/readCompositionForm';
import { formatList } from './formatList';
import { formatSignificant } from './formatNumber';
import { formatQuantity, formatTypedQuantity } from './formatQuantity';
import { typesetFormula } from './typesetFormula';
import type { WorkedStep } from './workedStep';

export const ELEMENT_ERROR_MESSAGES: Record<ElementError, string> = {
  unknown_element: 'Enter one element’s symbol or name, such as Fe or iron.',
  repeated_element: 'This element is already listed.',
};

/** Shows a sum without its binary residue: "99.9%". */
export function formatTotal(total: number, unit: string): string {
  return formatTypedQuantity({ value: Number(total.toPrecision(10)), unit });
}

function getMoleRatios({ components }: Composition): number[] {
  const moles = components.map(({ value, atomType }) => value / atomType.atomicMass);
  return moles.map(value => value / Math.min(...moles));
}

/** "Fe : O = 1.00 : 1.43" */
function formatMoleRatio(composition: Composition): string {
  const symbols = composition.components.map(({ atomType }) => atomType.symbol);
  const ratios = getMoleRatios(composition).map(ratio => formatSignificant(ratio, 3));
  return `${symbols.join(' : ')} = ${ratios.join('\u00A0:\u00A0')}`;
}

export function describeNoFormula(
  result: Exclude<CompositionResult, { kind: 'fit' }>,
  composition: Composition,
): { title: string; message: string } {
  if (result.kind === 'no_fit') {
    const advice = composition.molarMass ? '' : ' A large molecule also needs its molar mass.';
    return {
      title: 'No small whole-number ratio fits',
      message: `The mole ratio is ${formatMoleRatio(composition)}. Check the figures.${advice}`,
    };
  }
  const advice =
    result.totalPercent < 100
      ? 'Check the figures, or add the missing element.'
      : 'Check the figures, or choose Grams if they are masses.';
  return {
    title: `The percentages add up to ${formatTotal(result.totalPercent, '%')}`,
    message: `They should come to about 100%. ${advice}`,
  };
}

export function describeUncertainFit(alternatives: FormulaFit[], hasMolarMass: boolean): string {
  const advice = hasMolarMass ? 'More precise figures' : 'More precise figures or a molar mass';
  const formulas = alternatives.map(fit =>
    typesetFormula((fit.molecular ?? fit.empirical).formula),
  );
  return formulas.length > 0
    ? `These figures could also be ${formatList(formulas, 'or')}. ${advice} would settle it.`
    : 'The figures do not single out this formula, as is common with measured data. The last step compares them with it.';
}

export function describeMolarMassMismatch(
  { empirical }: FormulaFit,
  molarMass: number,
  sigFigs: number,
): string {
  const unitMassText = formatQuantity({ value: empirical.molarMass, unit: 'g/mol' }, sigFigs);
  const ratioText = formatSignificant(molarMass / empirical.molarMass, 3);
  return `It is ${ratioText} times that of ${typesetFormula(empirical.formula)} (${unitMassText}), and must be a whole multiple. Check the molar mass.`;
}

export function listCompositionSteps(
  composition: Composition,
  fit: FormulaFit,
  sigFigs: number,
): WorkedStep[] {
  const { components, unit, molarMass } = composition;
  const { empirical, molecular, calculatedValues } = fit;
  const format = (value: number, valueUnit = ''): string =>
    formatQuantity({ value, unit: valueUnit }, sigFigs);
  const [massUnit, moleUnit] = unit === 'mg' ? ['mg', 'mmol'] : ['g', 'mol'];
  const ratios = getMoleRatios(composition);
  const rows = components.map(({ value, atomType: { symbol, atomicMass } }, index) => ({
    symbol,
    value,
    atomicMass,
    moles: value / atomicMass,
    ratio: ratios[index],
    count: empirical.atomCounts[symbol],
    calculatedValue: calculatedValues[index],
  }));
  const smallestMoles = Math.min(...rows.map(({ moles }) => moles));
  const factor = Math.min(...rows.map(({ count }) => count));

  const steps: WorkedStep[] = [
    {
      title: unit === '%' ? 'Find the moles in 100 g' : 'Find the moles',
      lines: rows.map(({ symbol, value, atomicMass, moles }) => ({
        text: `${symbol}: ${formatTypedQuantity({ value, unit: massUnit })} ÷ ${format(atomicMass, 'g/mol')}`,
        result: format(moles, moleUnit),
      })),
    },
    {
      title: 'Divide by the smallest',
      lines: rows.map(({ symbol, moles, ratio }) => ({
        text: `${symbol}: ${format(moles)} ÷ ${format(smallestMoles)}`,
        result: format(ratio),
      })),
    },
    {
      title: factor === 1 ? 'Round to whole numbers' : `Multiply by ${factor} for whole numbers`,
      lines: [
        {
          text: rows
            .map(
              ({ symbol, ratio, count }) =>
                `${symbol}\u00A0${format(ratio * factor)}\u00A0≈\u00A0${count}`,
            )
            .join(',  '),
        },
      ],
    },
  ];
  if (molarMass && molecular) {
    const multiplier = Math.round(molecular.molarMass / empirical.molarMass);
    const quotientText = `${formatTypedQuantity({ value: molarMass.value, unit: 'g/mol' })} ÷ ${format(empirical.molarMass, 'g/mol')}`;
    steps.push({
      title: 'Scale to the molar mass',
      lines: [
        { text: quotientText, result: format(molarMass.value / empirical.molarMass) },
        {
          text: `${typesetFormula(empirical.formula)} × ${multiplier}`,
          result: typesetFormula(molecular.formula),
        },
      ],
    });
  }
  steps.push({
    title: 'Check against the figures',
    lines: rows.map(({ symbol, value, calculatedValue }) => ({
      text: `${symbol}: ${format(calculatedValue, unit)} calculated, ${formatTypedQuantity({ value, unit })} entered`,
    })),
  });
  return steps;
}
