import { useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../store/hooks';
import { findSubstancesWithElement } from '../../utils/catalog';
import { Screen } from '../components/Screen';
import type { TabStackScreenProps } from '../routes';
import { SubstanceBrowser } from './list/SubstanceBrowser';

export function ElementSubstancesScreen({
  route,
}: TabStackScreenProps<'ElementSubstances'>): ReactElement {
  const { symbol } = route.params;
  const catalog = useCatalog();
  const substances = useMemo(() => findSubstancesWithElement(symbol, catalog), [symbol, catalog]);
  const name = catalog.elements.find(element => element.symbol === symbol)?.name.toLowerCase();

  return (
    <Screen title={`Substances with ${name}`} isScrollable={false}>
      <SubstanceBrowser
        key={symbol}
        substances={substances}
        fieldLabel={`Search substances with ${name}`}
      />
    </Screen>
  );
}
