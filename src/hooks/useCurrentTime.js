import {useSelector} from 'react-redux';
import {selectClockOffsetMs} from '../store/clockSlice';
import {useDeviceTime} from './useDeviceTime';

/**
 * Returns the server's time in epoch milliseconds, so that a wrong phone clock
 * cannot end an emergency early. It also updates at each of the ISO instants in
 * `deadlines`.
 */
export const useCurrentTime = (deadlines = []) => {
  const offsetMs = useSelector(selectClockOffsetMs);
  const deviceTime = useDeviceTime(
    deadlines.map(deadline => Date.parse(deadline) - offsetMs),
  );
  return deviceTime + offsetMs;
};
