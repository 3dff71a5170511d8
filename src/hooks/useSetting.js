import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSetting, settingChanged } from '../store/slices/settingsSlice';

/** Returns `[value, setValue]` for a field of `settingsSchema`. */
export const useSetting = name => {
  const dispatch = useDispatch();
  return [
    useSelector(state => selectSetting(state, name)),
    useCallback(
      value => dispatch(settingChanged({ name, value })),
      [dispatch, name],
    ),
  ];
};
