import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_TITLES, type TabName } from '../routes';
import {
  createThemedStyles,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  useIsCompactHeight,
} from '../theme';

const TAB_ICONS: Record<TabName, IconName> = {
  Balance: 'scale-balance',
  Stoichiometry: 'calculator-variant-outline',
  Substances: 'flask-outline',
  PeriodicTable: 'periodic-table',
  Favorites: 'star-outline',
};

const MAX_LABEL_SCALE = 1.15;
/** In a narrower window the labels would touch. */
const MIN_REGULAR_WIDTH = 360;

interface TabButtonProps {
  tabName: TabName;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

export const TabButton = memo(function TabButton({
  tabName,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
  const color = isSelected ? 'accent' : 'textSecondary';

  function selectTab(): void {
    // The active tab's stack listens for tabPress, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(tabName);
    }
  }

  return (
    <Touchable
      role="tab"
      label={TAB_TITLES[tabName]}
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, isCompact && styles.compactTab]}
    >
      <View
        style={[
          styles.indicator,
          isCompact && styles.compactIndicator,
          isSelected && styles.selectedIndicator,
        ]}
      >
        <Icon name={TAB_ICONS[tabName]} color={color} size={23} />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={isNarrow && styles.narrowLabel}
      >
        {TAB_TITLES[tabName]}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  narrowLabel: { fontSize: 10 },
  compactTab: { flexDirection: 'row', gap: SPACING.xs },
  indicator: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  compactIndicator: { width: 36 },
  selectedIndicator: { backgroundColor: colors.accentSurface },
}));
