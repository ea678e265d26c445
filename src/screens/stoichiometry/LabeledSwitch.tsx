import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme';

interface LabeledSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The label and the switch are one touch target and one accessibility element. */
export function LabeledSwitch({ label, isOn, onChange }: LabeledSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <AppText variant="bodyMedium" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { width: 22, height: 22, marginHorizontal: 2, backgroundColor: colors.onAccent },
}));
