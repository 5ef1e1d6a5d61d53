import {createSlice} from '@reduxjs/toolkit';

export const persistedValuesSlice = createSlice({
  name: 'persistedValues',
  initialState: {},
  reducers: {
    persistedValueSet: (state, {payload: {name, value}}) => {
      if (value === undefined) {
        delete state[name];
      } else {
        state[name] = value;
      }
    },
  },
  selectors: {
    selectPersistedValue: (state, name) => state[name],
  },
});

export const {persistedValueSet} = persistedValuesSlice.actions;

export const {selectPersistedValue} = persistedValuesSlice.selectors;
