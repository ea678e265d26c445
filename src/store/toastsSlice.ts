import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

interface ToastContent {
  message: string;
  isError?: boolean;
  /** A button that dispatches action and dismisses the toast. */
  button?: { label: string; action: UnknownAction };
}

export type Toast = ToastContent & { id: number };

const initialState: { toasts: Toast[]; nextId: number } = { toasts: [], nextId: 1 };

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    // A toast with a button stays for its full duration, so that an undo is never displaced.
    toastShown: (state, action: PayloadAction<ToastContent>) => {
      state.toasts = state.toasts.filter(toast => toast.button);
      state.toasts.push({ ...action.payload, id: state.nextId });
      state.nextId += 1;
    },
    toastDismissed: (state, action: PayloadAction<number>) => {
      state.toasts = state.toasts.filter(toast => toast.id !== action.payload);
    },
  },
  selectors: { selectToasts: state => state.toasts },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const { selectToasts } = toastsSlice.selectors;
