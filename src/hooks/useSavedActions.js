import { useStore } from 'react-redux';
import { fitsStorage, savedRow } from '../utils/store/records';
import { saved } from '../utils/store/userData';
import { refuseIf } from '../utils/text/messages';
import { readName, unusedName } from '../utils/text/names';
import { useStoreChange } from './useStoreChange';

const { added, changed, removed } = saved.actions;

/** Those that take a name throw an InputError if they refuse it. */
export function useSavedActions() {
  const store = useStore();
  const change = useStoreChange();
  const rows = () => store.getState().saved;

  return {
    unusedName: name => unusedName(name, each => rows().some(row => row.name === each)),
    /** Gives the new row's id. */
    save(current, name) {
      const row = savedRow(current, readName(name));
      refuseIf(!fitsStorage([row, ...rows()]), 'name', 'savedFull');
      change(added(row), 'saved');
      return row.id;
    },
    /** By adding, so that it is not lost if another window has just deleted it. */
    update(current, { id, createdAt }, name) {
      change(added({ ...savedRow(current, readName(name)), id, createdAt }), 'updated');
    },
    rename(id, name) {
      change(changed({ id, name: readName(name), updatedAt: new Date().toISOString() }), 'renamed');
    },
    remove: id => change(removed(id), 'deleted'),
  };
}
