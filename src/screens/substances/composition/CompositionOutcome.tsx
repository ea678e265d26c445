import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import { findFormula, type Composition } from '../../../utils/chemistry/composition/findFormula';
import {
  describeMolarMassMismatch,
  describeNoFormula,
  describeUncertainFit,
  listCompositionSteps,
} from '../../../utils/format/formatComposition';
import { Notice } from '../../components/Notice';
import { StepsCard } from '../../components/StepsCard';
import { PendingNotice } from '../amounts/PendingNotice';
import { CatalogMatches } from './CatalogMatches';
import { FormulaCard } from './FormulaCard';

const HINT = {
  title: 'Enter the composition',
  message: 'Give two or more elements, each with its amount, and the formula appears here.',
};

export function CompositionOutcome({
  composition,
}: {
  composition: Composition | null;
}): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const result = composition && findFormula(composition);
  if (!composition || !result) {
    return <PendingNotice hint={HINT} problem={null} />;
  }
  if (result.kind !== 'fit') {
    return <PendingNotice hint={HINT} problem={describeNoFormula(result, composition)} />;
  }

  const { bestFit, isCertain, alternatives } = result;
  const { molarMass } = composition;
  const formula = molarMass ? bestFit.molecular : bestFit.empirical;
  return (
    <>
      <FormulaCard fit={bestFit} isCertain={isCertain} />
      {!isCertain && (
        <Notice
          tone="warning"
          title="Closest fit, not a certain one"
          message={describeUncertainFit(alternatives, molarMass !== null)}
        />
      )}
      {molarMass && !bestFit.molecular && (
        <Notice
          tone="warning"
          title="The molar mass does not fit"
          message={describeMolarMassMismatch(bestFit, molarMass.value, sigFigs)}
        />
      )}
      {formula && (
        <CatalogMatches key={formula.formula} formula={formula} isMolecular={molarMass !== null} />
      )}
      <StepsCard title="Steps" steps={listCompositionSteps(composition, bestFit, sigFigs)} />
    </>
  );
}
