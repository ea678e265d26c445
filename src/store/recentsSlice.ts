import { createSlice } from '@reduxjs/toolkit';
import { equationBalanced, type EquationTexts } from './equationSlice';

const MAX_RECENT_COUNT = 20;

export interface RecentsState {
  /** Newest first. */
  entries: EquationTexts[];
  /** Whether the list was cleared since launch. A read that finishes later must not refill it. */
  wasCleared: boolean;
}

const initialState: RecentsState = { entries: [], wasCleared: false };

/** Keeps the first entry of each balancedText, up to the limit. */
export function limitRecents(entries: EquationTexts[]): EquationTexts[] {
  const balancedTexts = entries.map(entry => entry.balancedText);
  return entries
    .filter((entry, index) => balancedTexts.indexOf(entry.balancedText) === index)
    .slice(0, MAX_RECENT_COUNT);
}

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    recentsCleared: () => ({ entries: [], wasCleared: true }),
  },
  extraReducers: builder =>
    builder.addCase(equationBalanced, (state, action) => {
      state.entries = limitRecents([action.payload, ...state.entries]);
    }),
  selectors: { selectRecentEquations: state => state.entries },
});

export const { recentsCleared } = recentsSlice.actions;
export const { selectRecentEquations } = recentsSlice.selectors;
