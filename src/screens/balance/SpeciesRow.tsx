import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { useSpeciesIdentity } from '../../store/speciesIdentity';
import type { Species } from '../../utils/chemistry/types';
import { formatSignificant } from '../../utils/format/formatNumber';
import { formatSpokenEquation } from '../../utils/format/formatSpokenEquation';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { useAppNavigation } from '../components/useAppNavigation';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme';

const ICON_SIZE = 20;
/** With less room than this beside the formula, the name takes a line of its own. */
const MIN_NAME_WIDTH = 72;

interface SpeciesRowProps {
  species: Species;
  onChooseIsomer: () => void;
}

/** Opens the species' detail, or the isomer choice while it could be any of several substances. */
export function SpeciesRow({ species, onChooseIsomer }: SpeciesRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { substance, candidates } = useSpeciesIdentity(species);
  const molarMassText = formatSignificant(species.molarMass, useAppSelector(selectSigFigs));
  const { formula } = species;
  const isUndecided = !substance && candidates.length > 0;
  const matchText = `${candidates.length} ${candidates.length === 1 ? 'match' : 'matches'} · Choose`;
  const name = isUndecided ? matchText : substance?.name;
  const canChangeIsomer = substance !== null && candidates.length > 1;

  function openDetail(): void {
    navigation.navigate('SubstanceDetail', substance ? { substanceId: substance.id } : { formula });
  }

  return (
    <View style={[styles.row, styles.container]}>
      <Touchable
        label={[formatSpokenEquation(formula), name, `${molarMassText} g/mol`]
          .filter(Boolean)
          .join(', ')}
        onPress={isUndecided ? onChooseIsomer : openDetail}
        style={[styles.row, styles.button]}
      >
        <View style={styles.texts}>
          <AppText variant="bodyMedium" style={styles.formula}>
            {typesetFormula(formula)}
          </AppText>
          {name !== undefined && (
            <AppText
              color={isUndecided ? 'accent' : 'textSecondary'}
              numberOfLines={2}
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {name}
            </AppText>
          )}
        </View>
        <AppText variant="bodyMedium" isTabular>
          {molarMassText}
        </AppText>
        {!canChangeIsomer && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={ICON_SIZE} />
          </View>
        )}
      </Touchable>
      {canChangeIsomer && (
        <IconButton
          label={`Change which ${formula}`}
          icon="swap-horizontal"
          iconSize={ICON_SIZE}
          color="accent"
          onPress={onChooseIsomer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The trailing icon lines up with the card's margin, though its touch target is wider.
  container: { marginRight: -(TOUCH_TARGET_SIZE - ICON_SIZE) / 2 },
  button: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginRight: SPACING.sm,
    paddingVertical: 6,
  },
  formula: { minWidth: 88, maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1 },
  chevron: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
});
