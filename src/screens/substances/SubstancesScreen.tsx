import type { ReactElement } from 'react';
import { useCatalog } from '../../store/hooks';
import { Screen } from '../components/Screen';
import { useAppNavigation } from '../components/useAppNavigation';
import { LinkCard } from './list/LinkCard';
import { SubstanceBrowser } from './list/SubstanceBrowser';

export function SubstancesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { substances } = useCatalog();
  return (
    <Screen title="Substances" isScrollable={false}>
      <SubstanceBrowser
        substances={substances}
        fieldLabel="Search substances"
        browseHeader={
          <LinkCard
            label="Formula from composition"
            icon="chart-donut"
            onPress={() => navigation.navigate('Composition')}
          />
        }
      />
    </Screen>
  );
}
