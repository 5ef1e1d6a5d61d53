import {useMemo} from 'react';
import {getDateInTimeZone} from '../utils/dates';
import {useCommunity} from './useCommunity';
import {useCurrentTime} from './useCurrentTime';

/**
 * Returns today's YYYY-MM-DD date in the community's time zone, through which
 * closing and due dates last.
 */
export const useCommunityDate = () => {
  const timeZone = useCommunity().data?.timeZone;
  const now = useCurrentTime();
  return useMemo(() => getDateInTimeZone(now, timeZone), [now, timeZone]);
};
