export const MAX_NUMBER_LENGTH = 32;
export const MAX_NUMBER = 1e6;
export const MIN_NUMBER = 1e-6;
// Beyond this a double no longer holds every digit that we would show.
export const MAX_RESULT = 1e11;

export const MAX_NAME_LENGTH = 80;
export const DENSITY = { min: 0.01, max: 25 };
export const MAX_HISTORY = 100;
// Each change rewrites the whole list.
export const MAX_SAVED_BYTES = 1.5e6;

export const LAST_INPUTS_MS = 350;
export const HISTORY_SETTLE_MS = 2000;
export const TYPING_PAUSE_MS = 800;
export const DOUBLE_TAP_MS = 350;
export const TOAST_MS = 2500;
export const START_WAIT_MS = 1000;
