import { useRoute } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SETTINGS_ROUTE_NAMES } from '../routes';
import { SPACING, useIsCompactHeight } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useAppNavigation } from './useAppNavigation';

/** The largest scale at which the longest title fits beside the gear at 320 pt. */
const MAX_TITLE_SCALE = 1.35;

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const isCompact = useIsCompactHeight();
  const isTabHome = routeName === 'TabHome';

  return (
    <View style={[styles.header, !isCompact && styles.tallHeader]}>
      {!isTabHome && (
        <IconButton
          label="Back"
          icon="chevron-left"
          iconSize={30}
          color="text"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      )}
      <AppText
        role="heading"
        variant={isTabHome && !isCompact ? 'title' : 'heading'}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      {!SETTINGS_ROUTE_NAMES.includes(routeName) && (
        <IconButton
          label="Settings"
          icon="cog-outline"
          iconSize={24}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  tallHeader: { paddingVertical: SPACING.sm },
  backButton: { marginLeft: -SPACING.lg + 2 },
  title: { flex: 1 },
});
