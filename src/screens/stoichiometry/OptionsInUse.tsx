import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectExpectedYield } from '../../store/stoichiometrySlice';
import { isElectron } from '../../utils/chemistry/stoichiometry/form/getRowProperties';
import { isFilled } from '../../utils/chemistry/stoichiometry/form/rowEntry';
import { formatFieldEntry, listOptionsInUse } from '../../utils/format/stoichiometry/rowLabels';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, RADII, SPACING } from '../theme';
import type { RowModel } from './rowModel';

interface OptionsInUseProps {
  row: RowModel;
  onPress: () => void;
}

export function OptionsInUse({ row, onPress }: OptionsInUseProps): ReactElement | null {
  const styles = useStyles();
  const hasYield = row.species.side === 'product' && !isElectron(row.species);
  const expectedYield = useAppSelector(state => (hasYield ? selectExpectedYield(state) : null));
  const texts = listOptionsInUse(row.entry);
  if (expectedYield && isFilled(expectedYield)) {
    texts.push(formatFieldEntry('Expected yield', expectedYield));
  }
  if (texts.length === 0) {
    return null;
  }

  return (
    <Touchable label={texts.join(', ')} hitSlop={SPACING.sm} onPress={onPress} style={styles.tags}>
      {texts.map(text => (
        <View key={text} style={styles.tag}>
          <AppText variant="label" numberOfLines={2}>
            {text}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));
