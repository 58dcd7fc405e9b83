import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { START_WAIT_MS } from '../../constants/limits';
import { keyRead, load, persistence } from './persistence';
import { status } from './status';
import { USER_DATA } from './userData';

const slices = combineSlices(status, ...Object.values(USER_DATA));

const reducer = (state, action) =>
  keyRead.match(action)
    ? { ...state, [action.payload.key]: action.payload.value }
    : slices(state, action);

/** `ready` resolves when a calculator can open in the right unit, language and G-code system. */
export function openStore(storage) {
  const store = configureStore({
    reducer,
    middleware: () => [persistence(storage)],
    devTools: false,
  });
  const { settings, history, materials, favorites } = store.dispatch(load());
  const ready = Promise.race([
    Promise.all([settings, history, materials, favorites]),
    // Slow storage must not keep anyone from calculating.
    new Promise(resolve => setTimeout(resolve, START_WAIT_MS)),
  ]);
  return { store, ready };
}
