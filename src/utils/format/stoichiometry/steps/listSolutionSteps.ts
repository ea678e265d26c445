import type { Solution } from '../../../chemistry/stoichiometry/form/solveForm';
import { formatQuantity } from '../../formatQuantity';
import { bracketDivisors, type WorkedStep } from '../../workedStep';
import { createRowFormatter } from '../createRowFormatter';
import { describeHeat } from '../describeHeat';
import { listLinesFromMoles } from './listLinesFromMoles';
import { listOptionSteps } from './listOptionSteps';
import { listSupplySteps } from './listSupplySteps';
import type { StepContext } from './stepContext';

function listRatioSteps(context: StepContext): WorkedStep[] {
  const { solution, rows, formatValue } = context;
  const basis = rows[solution.basisRowIndex];
  const basisMolesText = formatValue(basis.result.moles, 'mol');

  return rows
    .filter(row => row !== basis)
    .map(row => {
      const { coefficient, side } = row.input;
      const ratioText = `${coefficient} ${row.typesetName} ÷ ${basis.input.coefficient} ${basis.typesetName}`;
      const ratioLine = {
        text: `n = ${basisMolesText} × (${ratioText})`,
        result: formatValue(row.result.moles, 'mol'),
      };
      return {
        title: `Find the ${row.typesetName} that ${side === 'reactant' ? 'reacts' : 'forms'}`,
        lines: [ratioLine, ...listLinesFromMoles(context, row)],
      };
    });
}

function listHeatSteps(
  { solution, rows, formatValue }: StepContext,
  sigFigs: number,
): WorkedStep[] {
  const heat = describeHeat(solution, sigFigs);
  if (!heat) {
    return [];
  }
  const { result, input } = rows[solution.basisRowIndex];
  const extentText = formatValue(solution.extentMol, 'mol');
  const lines = [
    {
      text: `Moles of reaction = ${formatValue(result.moles, 'mol')} ÷ ${input.coefficient}`,
      result: extentText,
    },
    { text: `ΔH = ${extentText} × (${heat.molarEnthalpyText})`, result: heat.enthalpyText },
  ];
  return [{ title: 'Find the heat of reaction', lines }];
}

/** The worked solution, with the user's own numbers and units. */
export function listSolutionSteps(solution: Solution, sigFigs: number): WorkedStep[] {
  const context: StepContext = {
    solution,
    rows: solution.rows.map(row => createRowFormatter(solution, row, sigFigs)),
    formatValue: (value, unit) => formatQuantity({ value, unit }, sigFigs),
  };
  const steps = [
    ...listSupplySteps(context),
    ...listRatioSteps(context),
    ...listOptionSteps(context),
    ...listHeatSteps(context, sigFigs),
  ];
  return steps.map(step => ({ ...step, lines: step.lines.map(bracketDivisors) }));
}
