import { memo, type ReactElement } from 'react';
import { useCatalog } from '../../store/hooks';
import { suggestRereading, type BalanceSuccess } from '../../utils/chemistry';
import { formatCoefficientCheck } from '../../utils/format/formatBalanceResult';
import { Deferred } from '../components/Deferred';
import { Notice } from '../components/Notice';
import { AtomCheckCard } from './AtomCheckCard';
import { EnthalpyCard } from './enthalpy/EnthalpyCard';
import { MolarMassCard } from './MolarMassCard';
import { ResultCard } from './ResultCard';
import { SuggestionList } from './SuggestionList';

interface BalanceResultProps {
  inputText: string;
  result: BalanceSuccess;
  onSelect: (inputText: string) => void;
}

export const BalanceResult = memo(function BalanceResult({
  inputText,
  result: { equation, coefficientCheck },
  onSelect,
}: BalanceResultProps): ReactElement {
  const rereading = suggestRereading(inputText, useCatalog());

  return (
    <>
      <ResultCard equation={equation} />
      {rereading && (
        <Notice
          tone="warning"
          title="Check the element symbols"
          message="This was balanced as typed, but a similar spelling is more usual."
        >
          <SuggestionList suggestions={[rereading]} onSelect={onSelect} />
        </Notice>
      )}
      {equation.hasOtherBalances && (
        <Notice
          tone="info"
          title="Balanced as written; other balances exist"
          message="Atom counts alone do not fix this ratio, so yours was kept."
        />
      )}
      {coefficientCheck && !equation.hasOtherBalances && (
        <Notice
          tone={coefficientCheck.status === 'incorrect' ? 'warning' : 'success'}
          {...formatCoefficientCheck(coefficientCheck)}
        />
      )}
      <Deferred>
        <AtomCheckCard equation={equation} />
        <MolarMassCard equation={equation} />
        <EnthalpyCard equation={equation} />
      </Deferred>
    </>
  );
});
