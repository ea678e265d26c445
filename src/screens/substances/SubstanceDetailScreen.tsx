import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useCatalog } from '../../store/hooks';
import { addToEquation } from '../../store/substanceThunks';
import { Button } from '../components/Button';
import { Deferred } from '../components/Deferred';
import { Screen } from '../components/Screen';
import { useOpenTab } from '../components/useAppNavigation';
import type { TabStackScreenProps } from '../routes';
import { SPACING } from '../theme';
import { CompositionCard } from './detail/CompositionCard';
import { IdentityCard } from './detail/IdentityCard';
import { IsomerLinks } from './detail/IsomerLinks';
import { PhaseCard } from './detail/PhaseCard';
import { PropertyTiles } from './detail/PropertyTiles';
import { NamesCard, SourcesCard, ThermochemistryCard } from './detail/ReferenceCards';
import { resolveReference } from './detail/resolveReference';

export function SubstanceDetailScreen({
  route,
  navigation,
}: TabStackScreenProps<'SubstanceDetail'>): ReactElement {
  const reference = route.params;
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { formula, substance, candidates } = useMemo(
    () => resolveReference(reference, catalog),
    [reference, catalog],
  );
  const hasAtoms = formula.molarMass > 0;

  return (
    <Screen title="Substance">
      <IdentityCard formula={formula} substance={substance} candidateCount={candidates.length} />
      <PropertyTiles molarMass={formula.molarMass} substance={substance} />
      <Deferred>
        {substance && <PhaseCard properties={substance} />}
        {hasAtoms && <CompositionCard formula={formula} />}
        <View style={styles.actions}>
          <Button
            label="Use in equation"
            icon="scale-balance"
            onPress={() => {
              dispatch(addToEquation(formula, substance));
              openTab('Balance');
            }}
            style={styles.action}
          />
          {hasAtoms && (
            <Button
              label="Amounts and solutions"
              icon="beaker-outline"
              variant="tonal"
              onPress={() => navigation.navigate('Amounts', reference)}
              style={styles.action}
            />
          )}
        </View>
        {substance ? (
          <>
            <ThermochemistryCard substance={substance} />
            <NamesCard substance={substance} />
          </>
        ) : (
          <IsomerLinks candidates={candidates} />
        )}
        <SourcesCard sources={substance?.sources ?? {}} />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, flexBasis: 240 },
});
