import { useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../../store/hooks';
import { Screen } from '../../components/Screen';
import type { TabStackScreenProps } from '../../routes';
import { resolveReference, type ResolvedReference } from '../detail/resolveReference';
import { AmountTools, type Solute } from './AmountTools';

function createSolute({ formula: { formula, molarMass }, substance }: ResolvedReference): Solute {
  const density = substance?.densityUnit === 'g/cm3' ? substance.densityValue : null;
  return {
    name: substance?.name ?? null,
    formula,
    molarMass,
    state: substance?.stateAt25C ?? 'unknown',
    densityGPerMl: density ?? undefined,
  };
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
