import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openSavedEquation } from '../../store/openSavedEquation';
import { selectRecentEquations } from '../../store/recentsSlice';
import { formatSpokenEquation } from '../../utils/format/formatSpokenEquation';
import { splitBalancedText } from '../../utils/format/splitBalancedText';
import { EquationText } from '../components/EquationText';
import { Icon } from '../components/Icon';
import { SectionTitle } from '../components/SectionTitle';
import { Touchable } from '../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme';

export const RecentEquations = memo(function RecentEquations({
  onOpen,
}: {
  onOpen: () => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectRecentEquations);
  if (entries.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionTitle title="Recent" />
      {entries.map(entry => (
        <Touchable
          key={entry.balancedText}
          label={`Recent: ${formatSpokenEquation(entry.balancedText)}`}
          onPress={() => {
            onOpen();
            dispatch(openSavedEquation(entry));
          }}
          style={styles.row}
        >
          <Icon name="history" size={20} />
          <View aria-hidden style={styles.equation}>
            <EquationText species={splitBalancedText(entry.balancedText)} variant="bodyMedium" />
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
  equation: { flex: 1 },
});
