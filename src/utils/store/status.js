import { createSlice } from '@reduxjs/toolkit';

/** What the user is told. It is never stored. */
export const status = createSlice({
  name: 'status',
  // `problems` maps a stored key to 'readFailed', 'writeFailed', 'upgradeFailed' or 'newerVersion'.
  initialState: { toast: null, problems: {}, damaged: [] },
  reducers: {
    toasted(state, { payload: message }) {
      state.toast = message;
    },
    problemFound(state, { payload: { key, problem } }) {
      state.problems[key] = problem;
    },
    problemEnded(state, { payload: key }) {
      delete state.problems[key];
    },
    damageBackedUp(state, { payload: key }) {
      state.damaged.push(key);
    },
    damageAcknowledged(state) {
      state.damaged = [];
    },
  },
});
