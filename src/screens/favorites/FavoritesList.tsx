import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Favorite } from '../../store/favorite';
import { deleteFavorite } from '../../store/favoriteThunks';
import { useAppDispatch } from '../../store/hooks';
import { openSavedEquation } from '../../store/openSavedEquation';
import { searchFavorites } from '../../store/searchFavorites';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/SearchField';
import { useOpenTab } from '../components/useAppNavigation';
import { SPACING } from '../theme';
import type { FavoriteActionHandler } from './favoriteActions';
import { FavoriteMenu } from './FavoriteMenu';
import { FavoriteRow } from './FavoriteRow';
import { RenameDialog } from './RenameDialog';
import { StorageNotice } from './StorageNotice';

const MIN_SEARCHABLE_COUNT = 8;
/** FlashList would otherwise scroll to hide an entry that is added or restored at the top. */
const SCROLL_ANCHORING = { disabled: true };

/** At most one entry at a time is swiped open, shows its menu or is being renamed. */
interface ActiveEntry {
  mode: 'swipe' | 'menu' | 'rename';
  favorite: Favorite;
}

function isSwiped(activeEntry: ActiveEntry | null, favorite: Favorite): boolean {
  return activeEntry?.mode === 'swipe' && activeEntry.favorite.id === favorite.id;
}

export function FavoritesList({ favorites }: { favorites: Favorite[] }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const [query, setQuery] = useState('');
  const [activeEntry, setActiveEntry] = useState<ActiveEntry | null>(null);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchFavorites(favorites, deferredQuery),
    [favorites, deferredQuery],
  );

  const startSwipe = useCallback(
    (favorite: Favorite) => setActiveEntry({ mode: 'swipe', favorite }),
    [],
  );

  const endSwipe = useCallback(
    (favorite: Favorite) => setActiveEntry(entry => (isSwiped(entry, favorite) ? null : entry)),
    [],
  );

  // While the JavaScript thread is busy, a swipe can also time out as a long press. The two events
  // arrive in either order, and the swipe takes precedence.
  const openMenu = useCallback(
    (favorite: Favorite) =>
      setActiveEntry(entry => (isSwiped(entry, favorite) ? entry : { mode: 'menu', favorite })),
    [],
  );

  const runAction = useCallback<FavoriteActionHandler>(
    (action, favorite) => {
      Keyboard.dismiss();
      setActiveEntry(null);
      if (action === 'rename') {
        setActiveEntry({ mode: 'rename', favorite });
      } else if (action === 'delete') {
        dispatch(deleteFavorite(favorite));
      } else {
        dispatch(openSavedEquation(favorite));
        openTab(action === 'balance' ? 'Balance' : 'Stoichiometry');
      }
    },
    [dispatch, openTab],
  );

  return (
    <>
      {(favorites.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          label="Search favorites"
          placeholder="Label or formula"
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.searchField}
        />
      )}
      <FlashList
        data={matches}
        keyExtractor={favorite => favorite.id}
        renderItem={({ item }) => (
          <FavoriteRow
            favorite={item}
            isSwiped={isSwiped(activeEntry, item)}
            onSwipeStart={startSwipe}
            onSwipeEnd={endSwipe}
            onLongPress={openMenu}
            onAction={runAction}
          />
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScrollBeginDrag={() => setActiveEntry(null)}
        ListHeaderComponent={StorageNotice}
        ListEmptyComponent={NoMatches}
        ListFooterComponent={matches.length > 0 ? GestureHint : null}
      />
      {activeEntry?.mode === 'menu' && (
        <FavoriteMenu
          favorite={activeEntry.favorite}
          onHidden={action => {
            setActiveEntry(null);
            if (action) {
              runAction(action, activeEntry.favorite);
            }
          }}
        />
      )}
      {activeEntry?.mode === 'rename' && (
        <RenameDialog favorite={activeEntry.favorite} onHidden={() => setActiveEntry(null)} />
      )}
    </>
  );
}

function NoMatches(): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title="No favorite found"
      message="Try part of a label, or a formula."
    />
  );
}

function GestureHint(): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      Swipe left or long press to rename or delete.
    </AppText>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // The bottom padding lets the last entry scroll clear of an undo toast.
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: 2 * SPACING.xxl, textAlign: 'center' },
});
