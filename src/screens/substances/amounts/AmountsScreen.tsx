import { useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../../store/hooks';
import { findSubstanceById } from '../../../utils/catalog';
import type { Catalog } from '../../../utils/catalog/types';
import { parseFormula } from '../../../utils/chemistry';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { SubstanceReference, TabStackScreenProps } from '../../routes';
import { AmountTools, type Solute } from './AmountTools';

function findSolute(reference: SubstanceReference, catalog: Catalog): Solute | null {
  if ('formula' in reference) {
    const result = parseFormula(reference.formula, catalog);
    return result.ok && result.formula.molarMass > 0
      ? { ...result.formula, name: null, state: 'unknown' }
      : null;
  }
  const substance = findSubstanceById(reference.substanceId, catalog);
  if (!substance) {
    return null;
  }
  const { name, formula, molarMass, stateAt25C, densityValue, densityUnit } = substance;
  const densityGPerMl = densityUnit === 'g/cm3' ? (densityValue ?? undefined) : undefined;
  return { name, formula, molarMass, state: stateAt25C, densityGPerMl };
}

export function AmountsScreen({ route }: TabStackScreenProps<'Amounts'>): ReactElement {
  const catalog = useCatalog();
  const solute = useMemo(() => findSolute(route.params, catalog), [route.params, catalog]);

  return (
    <Screen title="Amounts and solutions">
      {solute ? (
        <AmountTools solute={solute} />
      ) : (
        <EmptyState
          icon="scale"
          title="Nothing to weigh"
          message="This has no molar mass. Go back and choose a substance."
        />
      )}
    </Screen>
  );
}
