import { createAction } from '@reduxjs/toolkit';

/** Clears the unsaved state after a render error, since that state may be the error's cause. */
export const sessionReset = createAction('session/reset');
