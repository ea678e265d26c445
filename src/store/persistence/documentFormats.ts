import * as v from 'valibot';
import { limitRecents, recentsSlice, type RecentsState } from '../recentsSlice';
import { settingsSlice, type SettingsState } from '../settingsSlice';
import type { DocumentFormat } from './createDocumentRepository';
import { recentSchema, SETTING_SCHEMAS } from './schemas';
import { parseEntries } from './storedDocument';

export const settingsFormat: DocumentFormat<SettingsState> = {
  key: 'settings',
  emptyState: settingsSlice.getInitialState(),
  decode(fields) {
    const storedSettings = Object.entries(SETTING_SCHEMAS).filter(([name]) => name in fields);
    const validSettings = storedSettings.filter(([name, schema]) => v.is(schema, fields[name]));
    return {
      state: Object.fromEntries(validSettings.map(([name]) => [name, fields[name]])),
      isDamaged: validSettings.length < storedSettings.length,
    };
  },
  encode: state => state,
  merge: (storedState, sessionState) => ({ ...storedState, ...sessionState }),
};

export const recentsFormat: DocumentFormat<RecentsState> = {
  key: 'recents',
  emptyState: recentsSlice.getInitialState(),
  decode(fields) {
    const { entries, isDamaged } = parseEntries(recentSchema, fields.entries);
    return { state: { entries, wasCleared: false }, isDamaged };
  },
  encode: ({ entries }) => ({ entries }),
  merge(storedState, sessionState) {
    const storedEntries = sessionState.wasCleared ? [] : storedState.entries;
    return { ...sessionState, entries: limitRecents([...sessionState.entries, ...storedEntries]) };
  },
};
