import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { selectFavorites } from '../../store/favoritesSlice';
import { useAppSelector } from '../../store/hooks';
import { selectLoadStatus } from '../../store/storageSlice';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useOpenTab } from '../components/useAppNavigation';
import { FavoritesList } from './FavoritesList';
import { StorageNotice } from './StorageNotice';

export function FavoritesScreen(): ReactElement {
  const openTab = useOpenTab();
  const favorites = useAppSelector(selectFavorites);
  const isLoaded = useAppSelector(state => selectLoadStatus(state, 'favorites') === 'loaded');

  return (
    <Screen title="Favorites" isScrollable={false}>
      {favorites.length > 0 ? (
        <FavoritesList favorites={favorites} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          <StorageNotice />
          {isLoaded && (
            <EmptyState
              icon="star-outline"
              title="No favorites yet"
              message="Star an equation on the Balance tab to keep it here."
            >
              <Button
                label="Go to Balance"
                icon="scale-balance"
                onPress={() => openTab('Balance')}
              />
            </EmptyState>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
