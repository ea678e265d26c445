import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TypedSpecies } from '../utils/catalog';
import { sessionReset } from './sessionReset';

/** The chosen substance's id by species key. A choice holds for every equation of the session. */
type IsomerChoices = Record<string, string | undefined>;

const initialState: IsomerChoices = {};

/** Species typed differently keep separate choices, as both sides of C(s) → C(s, diamond) must. */
export function getSpeciesKey({ formula, stateLabel, namedSubstanceId }: TypedSpecies): string {
  return `${formula}|${stateLabel ?? ''}|${namedSubstanceId ?? ''}`;
}

export const isomerChoicesSlice = createSlice({
  name: 'isomerChoices',
  initialState,
  reducers: {
    isomerChosen: (
      state,
      action: PayloadAction<{ species: TypedSpecies; substanceId: string }>,
    ) => {
      state[getSpeciesKey(action.payload.species)] = action.payload.substanceId;
    },
  },
  extraReducers: builder => builder.addCase(sessionReset, () => initialState),
  selectors: { selectIsomerChoices: state => state },
});

export const { isomerChosen } = isomerChoicesSlice.actions;
export const { selectIsomerChoices } = isomerChoicesSlice.selectors;
