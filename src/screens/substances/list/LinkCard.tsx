import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, RADII, SPACING } from '../../theme';

interface LinkCardProps {
  label: string;
  /** The visible text, when it differs from label. */
  title?: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
}

export function LinkCard({
  label,
  title = label,
  description,
  icon,
  onPress,
}: LinkCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={description ? `${label}: ${description}` : label}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.icon}>
        <Icon name={icon} color="accent" size={24} />
      </View>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  icon: { width: 38, alignItems: 'center' },
  texts: { flex: 1 },
}));
