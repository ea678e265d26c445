import { memo, useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Favorite } from '../../store/favorite';
import { SPACING } from '../theme';
import type { FavoriteActionHandler } from './favoriteActions';
import { FavoriteCard } from './FavoriteCard';
import { SwipeActions } from './SwipeActions';

interface FavoriteRowProps {
  favorite: Favorite;
  /** Whether this is the one row that may be open. */
  isSwiped: boolean;
  onSwipeStart: (favorite: Favorite) => void;
  onSwipeEnd: (favorite: Favorite) => void;
  onLongPress: (favorite: Favorite) => void;
  onAction: FavoriteActionHandler;
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  isSwiped,
  onSwipeStart,
  onSwipeEnd,
  onLongPress,
  onAction,
}: FavoriteRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpenRef = useRef(false);

  // FlashList reuses this row for other entries, which must not inherit an open swipe.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    isOpenRef.current = false;
  }, [favorite.id]);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  // The release that opens a row, or the tap that closes it, must not also open the equation.
  const runCardAction: FavoriteActionHandler = action => {
    if (!isOpenRef.current) {
      onAction(action, favorite);
    }
  };

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={SPACING.xxl}
        childrenContainerStyle={styles.margins}
        onSwipeableOpenStartDrag={() => onSwipeStart(favorite)}
        onSwipeableWillOpen={() => {
          isOpenRef.current = true;
        }}
        onSwipeableClose={() => {
          isOpenRef.current = false;
          onSwipeEnd(favorite);
        }}
        renderRightActions={progress => (
          <SwipeActions
            progress={progress}
            isVisible={isSwiped}
            onPress={action => onAction(action, favorite)}
          />
        )}
      >
        <FavoriteCard favorite={favorite} onLongPress={onLongPress} onAction={runCardAction} />
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  margins: { paddingHorizontal: SPACING.lg },
});
