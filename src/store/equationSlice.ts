import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionReset } from './sessionReset';

export interface EquationTexts {
  inputText: string;
  balancedText: string;
}

interface EquationState {
  /** The text in the Balance field. */
  draftText: string;
  /** Whether the user has asked to balance draftText since it last changed. */
  isSubmitted: boolean;
  /** The last equation that balanced. It outlives edits to the field. */
  current: EquationTexts | null;
}

const initialState: EquationState = { draftText: '', isSubmitted: false, current: null };

export const equationSlice = createSlice({
  name: 'equation',
  initialState,
  reducers: {
    draftChanged: (state, action: PayloadAction<string>) => {
      state.draftText = action.payload;
      state.isSubmitted = false;
    },
    equationRejected: (state, action: PayloadAction<string>) => {
      state.draftText = action.payload;
      state.isSubmitted = true;
    },
    equationBalanced: (state, action: PayloadAction<EquationTexts>) => {
      state.draftText = action.payload.inputText;
      state.isSubmitted = true;
      state.current = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionReset, () => initialState),
  selectors: {
    selectDraftText: state => state.draftText,
    selectSubmittedText: state => (state.isSubmitted ? state.draftText : null),
    selectCurrentEquationTexts: state => state.current,
  },
});

export const { draftChanged, equationRejected, equationBalanced } = equationSlice.actions;
export const { selectDraftText, selectSubmittedText, selectCurrentEquationTexts } =
  equationSlice.selectors;
