import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  favouriteToggled,
  preferenceChanged,
  selectPreference,
} from '../store/slices/preferencesSlice';

/** Returns `[value, setValue]` for a field of `preferencesSchema`. */
export const usePreference = name => {
  const dispatch = useDispatch();
  return [
    useSelector(state => selectPreference(state, name)),
    useCallback(
      value => dispatch(preferenceChanged({ name, value })),
      [dispatch, name],
    ),
  ];
};

export const useFavourites = () => {
  const dispatch = useDispatch();
  const [favouriteCodes] = usePreference('favouriteCodes');
  const toggleFavourite = useCallback(
    commodityCode => dispatch(favouriteToggled(commodityCode)),
    [dispatch],
  );
  return { favouriteCodes, toggleFavourite };
};
