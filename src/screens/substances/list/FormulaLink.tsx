import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import type { ParsedFormula } from '../../../utils/chemistry/types';
import { formatSignificant } from '../../../utils/format/formatNumber';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { LinkCard } from './LinkCard';
import { useOpenDetail } from './useOpenDetail';

/** Offers the molar mass and the composition of a formula that the catalog lacks. */
export function FormulaLink({ formula }: { formula: ParsedFormula }): ReactElement {
  const openDetail = useOpenDetail();
  const sigFigs = useAppSelector(selectSigFigs);
  const label = `Molar mass of ${formula.formula}`;
  return (
    <LinkCard
      label={label}
      title={typesetFormula(label)}
      description={`${formatSignificant(formula.molarMass, sigFigs)} g/mol · see its composition`}
      icon="calculator-variant-outline"
      onPress={() => openDetail({ formula: formula.formula })}
    />
  );
}
