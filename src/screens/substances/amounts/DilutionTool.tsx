import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import {
  completeDilution,
  type Dilution,
} from '../../../utils/chemistry/solutions/completeDilution';
import {
  DILUTION_LABELS,
  DILUTION_REFUSAL_MESSAGES,
  DILUTION_SYMBOLS,
  formatDilution,
} from '../../../utils/format/amounts/formatDilution';
import { AnswerCards } from './AnswerCards';
import { FULL_FORM_PROBLEM, PendingNotice } from './PendingNotice';
import { QuantityFields } from './QuantityFields';
import type { QuantityForm } from './useQuantityForm';

const HINT = { title: 'Fill in any three', message: 'The fourth follows from c₁V₁ = c₂V₂.' };
const REFUSAL_TITLE = 'A dilution cannot raise the concentration';

export function DilutionTool({ form }: { form: QuantityForm<keyof Dilution> }): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const { known, unknown, isFull } = form;
  const result = unknown && completeDilution(known);
  const refusal =
    result?.ok === false
      ? { title: REFUSAL_TITLE, message: DILUTION_REFUSAL_MESSAGES[result.refusal] }
      : null;

  return (
    <>
      <QuantityFields
        form={form}
        labels={DILUTION_LABELS}
        symbols={DILUTION_SYMBOLS}
        solved={result?.ok ? result.dilution : null}
      />
      {unknown && result?.ok ? (
        <AnswerCards answer={formatDilution({ ...result, unknown }, sigFigs)} />
      ) : (
        <PendingNotice hint={HINT} problem={isFull ? FULL_FORM_PROBLEM : refusal} />
      )}
    </>
  );
}
