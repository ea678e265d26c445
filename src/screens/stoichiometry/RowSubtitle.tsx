import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { isElectron } from '../../utils/chemistry/stoichiometry/form/getRowProperties';
import { formatQuantity } from '../../utils/format/formatQuantity';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IsomerSheet } from '../components/IsomerSheet';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../theme';
import type { RowModel } from './rowModel';

/** Extends a 28 pt line to the touch target size. */
const HIT_SLOP = SPACING.sm;

interface RowSubtitleProps {
  row: RowModel;
  onOpenOptions: () => void;
}

/** The substance's name and molar mass, and the button for the row's options. */
export const RowSubtitle = memo(function RowSubtitle({
  row,
  onOpenOptions,
}: RowSubtitleProps): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const [isIsomerSheetVisible, setIsIsomerSheetVisible] = useState(false);
  const { species, substance, candidates } = row;
  if (isElectron(species)) {
    return (
      <AppText variant="caption" color="textSecondary">
        Electrons
      </AppText>
    );
  }
  const molarMassText = formatQuantity({ value: species.molarMass, unit: 'g/mol' }, sigFigs);
  const hasChoice = candidates.some(candidate => candidate !== substance);
  const name = substance?.name ?? (hasChoice ? 'Which substance?' : null);

  return (
    <View style={styles.line}>
      <View style={styles.facts}>
        {hasChoice && (
          <Touchable
            label={`${name}, choose the substance for ${species.formula}`}
            hitSlop={HIT_SLOP}
            onPress={() => setIsIsomerSheetVisible(true)}
            style={[styles.link, styles.shrinkable]}
          >
            <AppText variant="label" color="accent" style={styles.shrinkable}>
              {name}
            </AppText>
            <Icon name="menu-down" color="accent" size={18} />
          </Touchable>
        )}
        <AppText variant="caption" color="textSecondary" style={styles.shrinkable}>
          {name && !hasChoice ? `${name} · ` : ''}
          {molarMassText.replace(' g', '\u00A0g')}
        </AppText>
      </View>
      <Touchable
        label={`Options for ${species.formula}`}
        hitSlop={HIT_SLOP}
        onPress={onOpenOptions}
        style={[styles.link, styles.optionsLink]}
      >
        <Icon name="tune-variant" color="accent" size={16} />
        <AppText variant="label" color="accent">
          Options
        </AppText>
      </Touchable>
      {hasChoice && (
        <IsomerSheet
          species={species}
          isVisible={isIsomerSheetVisible}
          onClose={() => setIsIsomerSheetVisible(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  shrinkable: { flexShrink: 1 },
  optionsLink: { gap: SPACING.xs },
});
