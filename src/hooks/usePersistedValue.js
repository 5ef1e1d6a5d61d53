import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {
  persistedValueSet,
  selectPersistedValue,
} from '../store/persistedValuesSlice';
import {cloneAsJson} from '../utils/json';

/**
 * Works like `useState` for a small JSON value that is stored on the phone for
 * the current user. Setting `undefined` removes it.
 *
 * @param {string} name
 * @param {any} [defaultValue] Must keep its identity between renders.
 */
export const usePersistedValue = (name, defaultValue) => {
  const store = useStore();
  const storedValue = useSelector(state => selectPersistedValue(state, name));

  const setValue = useCallback(
    update => {
      const previousValue = selectPersistedValue(store.getState(), name);
      const nextValue =
        typeof update === 'function'
          ? update(previousValue ?? defaultValue)
          : update;
      // The store freezes what it holds, so it gets a copy. An equal value
      // causes neither a render nor a write.
      const value = replaceEqualDeep(previousValue, cloneAsJson(nextValue));
      store.dispatch(persistedValueSet({name, value}));
    },
    [store, name, defaultValue],
  );

  return [storedValue ?? defaultValue, setValue];
};
