import { memo, type ReactElement } from 'react';
import type { BalanceSuccess } from '../../utils/chemistry';
import { formatCoefficientCheck } from '../../utils/format/formatBalanceResult';
import { Notice } from '../components/Notice';
import { AtomCheckCard } from './AtomCheckCard';
import { MolarMassCard } from './MolarMassCard';
import { ResultCard } from './ResultCard';

export const BalanceResult = memo(function BalanceResult({
  result: { equation, coefficientCheck },
}: {
  result: BalanceSuccess;
}): ReactElement {
  return (
    <>
      <ResultCard equation={equation} />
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
      <AtomCheckCard equation={equation} />
      <MolarMassCard equation={equation} />
    </>
  );
});
