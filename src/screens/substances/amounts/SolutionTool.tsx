import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import {
  completeSolution,
  type Solution,
} from '../../../utils/chemistry/solutions/completeSolution';
import type { Material } from '../../../utils/chemistry/stoichiometry/amounts';
import {
  formatSolution,
  getSoluteVolume,
  SOLUTION_LABELS,
} from '../../../utils/format/amounts/formatSolution';
import { formatScaled } from '../../../utils/format/amounts/toolAnswer';
import { Notice } from '../../components/Notice';
import { AnswerCards } from './AnswerCards';
import { FULL_FORM_PROBLEM, PendingNotice } from './PendingNotice';
import { QuantityFields } from './QuantityFields';
import type { QuantityForm } from './useQuantityForm';

const HINT = {
  title: 'Fill in any two',
  message: 'The third is calculated, with how to make the solution.',
};

interface SolutionToolProps {
  form: QuantityForm<keyof Solution>;
  material: Material;
}

export function SolutionTool({ form, material }: SolutionToolProps): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const { known, unknown, isFull } = form;
  const solution = unknown && completeSolution(known, material.molarMass);
  const soluteVolume = (solution && getSoluteVolume(solution, material)) ?? 0;

  return (
    <>
      <QuantityFields form={form} labels={SOLUTION_LABELS} solved={solution} />
      {solution && soluteVolume > solution.volume && (
        <Notice
          tone="warning"
          title="This much will not fit"
          message={`The solute alone takes up ${formatScaled(soluteVolume, 'L', sigFigs)}, more than the whole solution. Check the units.`}
        />
      )}
      {solution ? (
        <AnswerCards answer={formatSolution({ solution, unknown, material }, sigFigs)} />
      ) : (
        <PendingNotice hint={HINT} problem={isFull ? FULL_FORM_PROBLEM : null} />
      )}
    </>
  );
}
