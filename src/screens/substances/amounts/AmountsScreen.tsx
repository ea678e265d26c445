import { useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../../store/hooks';
import { Screen } from '../../components/Screen';
import type { TabStackScreenProps } from '../../routes';
import { resolveReference, type ResolvedReference } from '../detail/resolveReference';
import { AmountTools, type Solute } from './AmountTools';

function createSolute({ formula: { formula, molarMass }, substance }: ResolvedReference): Solute {
  const name = substance?.name ?? null;
  // The density of a substance that is listed as a solution is not that of its solute.
  if (!substance || substance.stateAt25C === 'aqueous') {
    return { name, formula, molarMass, state: 'unknown' };
  }
  const { stateAt25C, densityValue, densityUnit } = substance;
  const densityGPerMl = densityUnit === 'g/cm3' ? (densityValue ?? undefined) : undefined;
  return { name, formula, molarMass, state: stateAt25C, densityGPerMl };
}

export function AmountsScreen({ route }: TabStackScreenProps<'Amounts'>): ReactElement {
  const catalog = useCatalog();
  const solute = useMemo(
    () => createSolute(resolveReference(route.params, catalog)),
    [route.params, catalog],
  );

  return (
    <Screen title="Amounts and solutions">
      <AmountTools solute={solute} />
    </Screen>
  );
}
