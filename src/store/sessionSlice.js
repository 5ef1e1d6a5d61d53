import {createSelector, createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {token: null, user: null},
  reducers: {
    sessionStarted: (state, {payload: {token, user}}) => ({token, user}),
    userUpdated: (state, {payload: user}) => {
      state.user = user;
    },
  },
});

export const {sessionStarted, userUpdated} = sessionSlice.actions;

export const selectSession = createSelector(
  sessionSlice.selectSlice,
  ({token, user}) => ({
    token,
    user,
    isSignedIn: user !== null,
    isAdmin: user?.role === 'admin',
  }),
);
