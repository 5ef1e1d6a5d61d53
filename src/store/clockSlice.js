import {createSlice} from '@reduxjs/toolkit';

// A smaller difference can be the latency of the response.
const MIN_OFFSET_CHANGE_MS = 60_000;

/** `offsetMs` is the server's time minus the phone's. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offsetMs: 0},
  reducers: {
    clockOffsetMeasured: (state, {payload: offsetMs}) => {
      if (Math.abs(offsetMs - state.offsetMs) >= MIN_OFFSET_CHANGE_MS) {
        state.offsetMs = offsetMs;
      }
    },
  },
  selectors: {
    selectClockOffsetMs: state => state.offsetMs,
  },
});

export const {clockOffsetMeasured} = clockSlice.actions;

export const {selectClockOffsetMs} = clockSlice.selectors;
