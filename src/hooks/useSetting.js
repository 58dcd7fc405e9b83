import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { settings } from '../utils/store/userData';

export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.settings[name]);
  const change = useCallback(
    next => dispatch(settings.actions.changed({ [name]: next })),
    [dispatch, name],
  );
  return [value, change];
}
