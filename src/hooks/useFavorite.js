import { useDispatch, useSelector } from 'react-redux';
import { favorites } from '../utils/store/userData';

export function useFavorite(calculatorId) {
  const dispatch = useDispatch();
  const pinned = useSelector(state => state.favorites.some(row => row.calcType === calculatorId));
  return [pinned, () => dispatch(favorites.actions[pinned ? 'unpinned' : 'pinned'](calculatorId))];
}
