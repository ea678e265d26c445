import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  damagedFavoritesAcknowledged,
  loadRetried,
  selectHasDamagedFavorites,
  selectLoadStatus,
} from '../../store/storageSlice';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { NoticeButton } from '../components/NoticeButton';
import { SPACING, useColors } from '../theme';

/** Says why the list may be incomplete. Renders nothing when it is complete. */
export function StorageNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const status = useAppSelector(state => selectLoadStatus(state, 'favorites'));
  const hasDamagedFavorites = useAppSelector(selectHasDamagedFavorites);

  if (status === 'loaded' && !hasDamagedFavorites) {
    return null;
  }
  return (
    <View style={styles.container}>
      {status === 'loading' && (
        <View style={styles.loading}>
          <ActivityIndicator aria-label="Loading favorites" color={colors.accent} />
          <AppText color="textSecondary">Loading favorites…</AppText>
        </View>
      )}
      {status === 'read_failed' && (
        <Notice
          tone="error"
          title="Favorites could not be loaded"
          message="Nothing has been deleted. Equations you star now are added to the list once it loads."
        >
          <NoticeButton
            label="Retry"
            icon="refresh"
            onPress={() => dispatch(loadRetried('favorites'))}
          />
        </Notice>
      )}
      {status === 'newer_format' && (
        <Notice
          tone="warning"
          title="Update Molwright to see your favorites"
          message="They were saved by a newer version and are untouched. Until you update, new favorites cannot be saved."
        />
      )}
      {status === 'loaded' && (
        <Notice
          tone="warning"
          title="Some favorites could not be loaded"
          message="Their saved data is damaged, and a copy of it stays on this device. If one is missing, balance it and star it again."
        >
          <NoticeButton label="OK" onPress={() => dispatch(damagedFavoritesAcknowledged())} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
});
