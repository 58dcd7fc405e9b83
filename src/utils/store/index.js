import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { START_WAIT_MS } from '../../constants/limits';
import { deviceSettings } from '../platform/device';
import { keyRead, load, persistence } from './persistence';
import { status } from './status';
import { USER_DATA } from './userData';

// `device` never changes, and is never stored.
const slices = combineSlices(status, ...Object.values(USER_DATA), {
  device: (state = null) => state,
});

const reducer = (state, action) =>
  keyRead.match(action)
    ? { ...state, [action.payload.key]: action.payload.value }
    : slices(state, action);

/** `ready` resolves when Home can show, and a tile can open as it was left. */
export function openStore(storage) {
  const store = configureStore({
    reducer,
    preloadedState: { device: deviceSettings() },
    middleware: () => [persistence(storage)],
    devTools: false,
  });
  const { settings, lastInputs, materials, favorites } = store.dispatch(load());
  const ready = Promise.race([
    Promise.all([settings, lastInputs, materials, favorites]),
    // Slow storage must not keep anyone from calculating.
    new Promise(resolve => setTimeout(resolve, START_WAIT_MS)),
  ]);
  return { store, ready };
}
