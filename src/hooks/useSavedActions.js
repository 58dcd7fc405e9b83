import { useStore } from 'react-redux';
import { nameError } from '../utils/text/names';
import { fitsStorage, savedRow } from '../utils/store/records';
import { saved } from '../utils/store/userData';
import { useStoreChange } from './useStoreChange';

const { added, renamed, removed } = saved.actions;

/** `save` and `rename` give back an error message if they refuse. */
export function useSavedActions() {
  const store = useStore();
  const change = useStoreChange();

  function attempt(name, action, toastName) {
    const fits = fitsStorage(saved.reducer(store.getState().saved, action));
    const error = nameError(name) ?? (fits ? undefined : { key: 'errors.savedFull' });
    if (!error) {
      change(action, toastName);
    }
    return error;
  }

  return {
    save: (current, name) => attempt(name, added(savedRow(current, name.trim())), 'saved'),
    rename: (id, name) =>
      attempt(
        name,
        renamed({ id, name: name.trim(), updatedAt: new Date().toISOString() }),
        'renamed',
      ),
    remove: id => change(removed(id), 'deleted'),
  };
}
