import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {preferencesChanged, selectPreferences} from '../store/preferencesSlice';

export const usePreferences = () => useSelector(selectPreferences);

export const useUpdatePreferences = () => {
  const dispatch = useDispatch();
  return useCallback(
    changes => {
      dispatch(preferencesChanged(changes));
    },
    [dispatch],
  );
};
