import { useDispatch, useSelector } from 'react-redux';
import { selectSetting } from '../utils/store/selectors';
import { lastInputs, settings } from '../utils/store/userData';

export function useSetting(name) {
  const dispatch = useDispatch();
  function change(value) {
    dispatch(settings.actions.changed({ [name]: value }));
    if (name === 'unit') {
      dispatch(lastInputs.actions.converted(value));
    }
  }
  return [useSelector(state => selectSetting(state, name)), change];
}
