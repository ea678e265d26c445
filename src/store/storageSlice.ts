import {
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

export type PersistedKey = 'favorites' | 'settings' | 'recents';
export type LoadFailure = 'read_failed' | 'newer_format';
type LoadStatus = 'loading' | 'loaded' | LoadFailure;

interface StorageState {
  loadStatuses: Record<PersistedKey, LoadStatus>;
  /** Whether stored favorites were left out of the list because they are invalid. */
  hasDamagedFavorites: boolean;
  /** When this version of the bundled data was first opened, in ISO 8601. */
  dataLoadedAt: string | null;
}

const initialState: StorageState = {
  loadStatuses: { favorites: 'loading', settings: 'loading', recents: 'loading' },
  hasDamagedFavorites: false,
  dataLoadedAt: null,
};

/** The system may end a background app without notice, so pending writes start at once. */
export const appBackgrounded = createAction('storage/appBackgrounded');

function isRehydration(action: UnknownAction): action is { type: string; key: PersistedKey } {
  return action.type === REHYDRATE;
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadFailed: (state, action: PayloadAction<{ key: PersistedKey; failure: LoadFailure }>) => {
      state.loadStatuses[action.payload.key] = action.payload.failure;
    },
    loadRetried: (state, action: PayloadAction<PersistedKey>) => {
      if (state.loadStatuses[action.payload] !== 'loaded') {
        state.loadStatuses[action.payload] = 'loading';
      }
    },
    damagedFavoritesFound: state => {
      state.hasDamagedFavorites = true;
    },
    damagedFavoritesAcknowledged: state => {
      state.hasDamagedFavorites = false;
    },
    dataVersionRecorded: (state, action: PayloadAction<{ loadedAt: string }>) => {
      state.dataLoadedAt = action.payload.loadedAt;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isRehydration, (state, action) => {
      state.loadStatuses[action.key] = 'loaded';
    }),
  selectors: {
    selectLoadStatus: (state, key: PersistedKey) => state.loadStatuses[key],
    selectHasDamagedFavorites: state => state.hasDamagedFavorites,
    selectDataLoadedAt: state => state.dataLoadedAt,
  },
});

export const {
  loadFailed,
  loadRetried,
  damagedFavoritesFound,
  damagedFavoritesAcknowledged,
  dataVersionRecorded,
} = storageSlice.actions;
export const { selectLoadStatus, selectHasDamagedFavorites, selectDataLoadedAt } =
  storageSlice.selectors;
