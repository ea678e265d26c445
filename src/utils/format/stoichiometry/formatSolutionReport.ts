import type { Solution } from '../../chemistry/stoichiometry/form/solveForm';
import { formatEquation } from '../formatEquation';
import { formatGasConditions, formatQuantity, formatTypedQuantity } from '../formatQuantity';
import { describeHeat } from './describeHeat';
import { describeRowResult } from './describeRowResult';
import { listOptionsInUse, ROW_STATE_NAMES } from './rowLabels';

function formatRow(solution: Solution, rowIndex: number, sigFigs: number): string {
  const { species, substance, entry, input } = solution.rows[rowIndex];
  const description = describeRowResult(solution, rowIndex, sigFigs);
  const { moles, mass, volume, volumeNote, particleText, supply, answers } = description;
  const facts = [
    substance?.name,
    mass && input.state !== 'unknown' && ROW_STATE_NAMES[input.state],
    mass && formatQuantity({ value: species.molarMass, unit: 'g/mol' }, sigFigs),
  ].filter(Boolean);
  const amountsText = [moles, mass, volume]
    .flatMap(quantity => (quantity ? formatQuantity(quantity, sigFigs) : []))
    .join(', ');
  const sourceText = volume && volumeNote ? ` (${volumeNote})` : '';

  const lines = [
    input.amount && `Entered: ${formatTypedQuantity(input.amount)}`,
    ...listOptionsInUse(entry),
    `${species.side === 'reactant' ? 'Reacts' : 'Forms'}: ${amountsText}${sourceText}`,
    particleText,
    supply && `${supply.status}: ${supply.usage ? `${supply.usage.text} · ` : ''}${supply.outcome}`,
    ...answers.map(({ name, value }) => `${name}: ${value}`),
  ].filter(Boolean);
  const heading = facts.length > 0 ? `${species.formula} (${facts.join(', ')})` : species.formula;
  return [heading, ...lines].join('\n  ');
}

/** The whole table as plain text. It has no columns, since these break in a proportional font. */
export function formatSolutionReport(solution: Solution, sigFigs: number): string {
  const { rows, conditions, expectedYieldPercent } = solution;
  const heat = describeHeat(solution, sigFigs);
  const headerLines = [
    formatEquation({ species: rows.map(row => row.species) }),
    rows.some(row => row.input.state === 'gas') && `Gases at ${formatGasConditions(conditions)}`,
    expectedYieldPercent !== undefined &&
      `Expected yield ${formatTypedQuantity({ value: expectedYieldPercent, unit: '%' })}`,
  ];
  return [
    headerLines.filter(Boolean).join('\n'),
    ...rows.map((_, rowIndex) => formatRow(solution, rowIndex, sigFigs)),
    heat && `${heat.name}: ${heat.heatText} (ΔH = ${heat.enthalpyText} at 25 °C)`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
