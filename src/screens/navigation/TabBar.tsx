import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_TITLES, type TabName } from '../routes';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();

  function selectTab(index: number): void {
    const route = state.routes[index];
    // The active tab's stack listens for tabPress, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(route.name);
    }
  }

  const insetPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.bar, insetPadding]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tabName = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={TAB_TITLES[tabName]}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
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
                maxFontSizeMultiplier={1.15}
              >
                {TAB_TITLES[tabName]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 6,
  },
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
