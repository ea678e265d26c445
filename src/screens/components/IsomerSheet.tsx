import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isomerChosen } from '../../store/isomerChoicesSlice';
import { selectTemperatureUnit } from '../../store/settingsSlice';
import { useSpeciesIdentity } from '../../store/speciesIdentity';
import type { TypedSpecies } from '../../utils/catalog';
import { getNameKey } from '../../utils/catalog/nameKeys';
import type { Substance } from '../../utils/catalog/types';
import { formatTemperature, type TemperatureUnit } from '../../utils/format/formatTemperature';
import { STATE_LABELS } from '../../utils/format/physicalLabels';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const PAGE_SIZE = 20;
const MIN_FILTERABLE_COUNT = 9;

interface IsomerSheetProps {
  species: TypedSpecies;
  isVisible: boolean;
  /** Also called after a choice, which the sheet itself stores. */
  onClose: () => void;
}

/** Lets the user say which of the substances with a species' formula is meant. */
export function IsomerSheet({ species, ...sheetProps }: IsomerSheetProps): ReactElement {
  return (
    <BottomSheet title={`Which ${typesetFormula(species.formula)}?`} {...sheetProps}>
      <IsomerOptions species={species} onClose={sheetProps.onClose} />
    </BottomSheet>
  );
}

function describeSubstance(substance: Substance, unit: TemperatureUnit): string | undefined {
  const { stateAt25C, meltingPointC, boilingPointC, sublimes } = substance;
  const facts = [
    stateAt25C !== 'unknown' && STATE_LABELS[stateAt25C],
    meltingPointC !== null && `mp ${formatTemperature(meltingPointC, unit)}`,
    boilingPointC !== null &&
      `${sublimes ? 'sublimes at' : 'bp'} ${formatTemperature(boilingPointC, unit)}`,
  ];
  return facts.filter(Boolean).join(' · ') || undefined;
}

function IsomerOptions({
  species,
  onClose,
}: Pick<IsomerSheetProps, 'species' | 'onClose'>): ReactElement {
  const dispatch = useAppDispatch();
  const temperatureUnit = useAppSelector(selectTemperatureUnit);
  const { substance, candidates } = useSpeciesIdentity(species);
  const [filterText, setFilterText] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const filterKey = getNameKey(filterText);
  const matches = filterKey
    ? candidates.filter(({ name, synonyms }) =>
        [name, ...synonyms].some(text => getNameKey(text).includes(filterKey)),
      )
    : candidates;

  return (
    <>
      <AppText color="textSecondary">
        {candidates.length === 1
          ? 'One substance in the catalog has these atoms. Choose it if it is the one you mean.'
          : `${candidates.length} substances have these atoms and the same molar mass.`}
      </AppText>
      {candidates.length >= MIN_FILTERABLE_COUNT && (
        <SearchField
          label="Filter by name"
          placeholder="Filter by name"
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      {matches.length === 0 ? (
        <AppText color="textSecondary">None has that name. Try fewer letters.</AppText>
      ) : (
        <View role="radiogroup" aria-label="Substances with this formula" style={styles.options}>
          {matches.slice(0, visibleCount).map(candidate => (
            <OptionRow
              key={candidate.id}
              label={candidate.name}
              description={describeSubstance(candidate, temperatureUnit)}
              isSelected={candidate === substance}
              onPress={() => {
                dispatch(isomerChosen({ species, substanceId: candidate.id }));
                onClose();
              }}
            />
          ))}
        </View>
      )}
      {matches.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACING.md } });
