import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasDefaultLabel, type Favorite } from '../../store/favorite';
import { formatDate } from '../../utils/format/formatDate';
import { formatSpokenEquation } from '../../utils/format/formatSpokenEquation';
import { splitBalancedText } from '../../utils/format/splitBalancedText';
import { AppText } from '../components/AppText';
import { EquationText } from '../components/EquationText';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { EDIT_ACTIONS, FAVORITE_ACTIONS, type FavoriteActionHandler } from './favoriteActions';

const ACCESSIBILITY_ACTIONS = EDIT_ACTIONS.map(name => ({
  name,
  label: FAVORITE_ACTIONS[name].label,
}));

interface FavoriteCardProps {
  favorite: Favorite;
  onLongPress: (favorite: Favorite) => void;
  onAction: FavoriteActionHandler;
}

export function FavoriteCard({ favorite, onLongPress, onAction }: FavoriteCardProps): ReactElement {
  const styles = useStyles();
  const { label, balancedText, createdAt } = favorite;
  // A default label only repeats the equation, which then takes the emphasis.
  const isNamed = !hasDefaultLabel(favorite);
  const dateText = `Saved ${formatDate(createdAt)}`;

  return (
    <View style={styles.card}>
      <Touchable
        label={`${label}, ${formatSpokenEquation(balancedText)}, ${dateText}`}
        accessibilityHint="Opens it in Balance"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = EDIT_ACTIONS.find(name => name === nativeEvent.actionName);
          if (action) {
            onAction(action, favorite);
          }
        }}
        onPress={() => onAction('balance', favorite)}
        onLongPress={() => onLongPress(favorite)}
        style={styles.texts}
      >
        <AppText
          variant={isNamed ? 'strong' : 'caption'}
          color={isNamed ? 'text' : 'textSecondary'}
        >
          {label}
        </AppText>
        <EquationText
          species={splitBalancedText(balancedText)}
          variant={isNamed ? 'bodyMedium' : 'strong'}
        />
        <AppText variant="caption" color="textSecondary">
          {dateText}
        </AppText>
      </Touchable>
      <IconButton
        label={`Open ${label} in Stoichiometry`}
        icon={FAVORITE_ACTIONS.stoichiometry.icon}
        color="accent"
        background="accentSurface"
        onPress={() => onAction('stoichiometry', favorite)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  button: { marginRight: SPACING.md, borderRadius: RADII.pill },
}));
