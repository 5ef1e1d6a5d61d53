import {createSlice} from '@reduxjs/toolkit';

/**
 * Preferences belong to the phone, so that a person who needs large text also
 * has it on the sign-in screen.
 */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {theme: 'system', textScale: 1, hasSeenWelcome: false},
  reducers: {
    preferencesChanged: (state, {payload: changes}) => {
      Object.assign(state, changes);
    },
  },
});

export const {preferencesChanged} = preferencesSlice.actions;

export const selectPreferences = preferencesSlice.selectSlice;
