import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { FONTS } from '../../theme';
import { COLUMN_COUNT, F_BLOCK_GAP, RULER_HEIGHT, RULER_WIDTH, type Size } from '../tableLayout';
import type { Camera } from './useTableZoom';

const styles = StyleSheet.create({
  groupRuler: { position: 'absolute', top: 0, left: RULER_WIDTH, overflow: 'hidden' },
  periodRuler: { position: 'absolute', top: RULER_HEIGHT, left: 0, overflow: 'hidden' },
  groups: { flexDirection: 'row', height: RULER_HEIGHT },
  periods: { width: RULER_WIDTH },
  group: { flex: 1 },
  period: { flex: 1, justifyContent: 'center' },
  gap: { flex: F_BLOCK_GAP },
  label: { fontFamily: FONTS.medium, fontSize: 10, lineHeight: RULER_HEIGHT, textAlign: 'center' },
});

const labelProps = { color: 'textSecondary', allowFontScaling: false } as const;

const GROUP_LABELS = Array.from({ length: COLUMN_COUNT }, (_, index) => (
  <AppText key={index} {...labelProps} style={[styles.label, styles.group]}>
    {index + 1}
  </AppText>
));

const PERIOD_LABELS = [1, 2, 3, 4, 5, 6, 7, null, 6, 7].map((period, index) =>
  period === null ? (
    <View key={index} style={styles.gap} />
  ) : (
    <View key={index} style={styles.period}>
      <AppText {...labelProps} style={styles.label}>
        {period}
      </AppText>
    </View>
  ),
);

interface RulersProps extends Size {
  camera: DerivedValue<Camera>;
  tableSize: Size;
}

/** The rulers stretch with the table instead of scaling, so their numbers keep their size. */
export function Rulers({ camera, tableSize, width, height }: RulersProps): ReactElement {
  const groupsStyle = useAnimatedStyle(() => ({
    width: tableSize.width * camera.get().zoom,
    transform: [{ translateX: -camera.get().scrollX }],
  }));
  const periodsStyle = useAnimatedStyle(() => ({
    height: tableSize.height * camera.get().zoom,
    transform: [{ translateY: -camera.get().scrollY }],
  }));

  return (
    <>
      <View aria-hidden style={[styles.groupRuler, { width }]}>
        <Animated.View style={[styles.groups, groupsStyle]}>{GROUP_LABELS}</Animated.View>
      </View>
      <View aria-hidden style={[styles.periodRuler, { height }]}>
        <Animated.View style={[styles.periods, periodsStyle]}>{PERIOD_LABELS}</Animated.View>
      </View>
    </>
  );
}
