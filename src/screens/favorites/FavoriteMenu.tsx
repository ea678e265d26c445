import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Favorite } from '../../store/favorite';
import { splitBalancedText } from '../../utils/format/splitBalancedText';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { EquationText } from '../components/EquationText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { CONTROL_HEIGHT, SPACING } from '../theme';
import { FAVORITE_ACTIONS, type FavoriteAction } from './favoriteActions';

const ACTIONS = Object.keys(FAVORITE_ACTIONS) as FavoriteAction[];

interface FavoriteMenuProps {
  favorite: Favorite;
  /** Reports the choice once the sheet is gone, because iOS cannot open a dialog over it. */
  onHidden: (action: FavoriteAction | null) => void;
}

export function FavoriteMenu({ favorite, onHidden }: FavoriteMenuProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const [chosenAction, setChosenAction] = useState<FavoriteAction | null>(null);

  return (
    <BottomSheet
      title={favorite.label}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={() => onHidden(chosenAction)}
    >
      <EquationText species={splitBalancedText(favorite.balancedText)} />
      <Card style={styles.card}>
        {ACTIONS.map((action, index) => {
          const { label, icon } = FAVORITE_ACTIONS[action];
          const isDestructive = action === 'delete';
          return (
            <View key={action}>
              {index > 0 && <Divider />}
              <Touchable
                label={label}
                onPress={() => {
                  setChosenAction(action);
                  setIsVisible(false);
                }}
                style={styles.row}
              >
                <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
                <AppText
                  variant="strong"
                  color={isDestructive ? 'error' : 'text'}
                  style={styles.label}
                >
                  {label}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: CONTROL_HEIGHT },
  label: { flex: 1 },
});
