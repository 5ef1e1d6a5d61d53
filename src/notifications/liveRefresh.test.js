import {QueryClient, QueryObserver} from '@tanstack/react-query';
import createFakePushGateway from '../../dev/fakes/createFakePushGateway';
import {startLiveRefresh} from './liveRefresh';

const RESPONSE_TIME_MS = 1000;

const observeFeedQuery = () => {
  const pushGateway = createFakePushGateway();
  const queryClient = new QueryClient();
  const fetchFeed = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, RESPONSE_TIME_MS, [])),
  );
  new QueryObserver(queryClient, {
    queryKey: ['feed', 'news'],
    queryFn: fetchFeed,
    initialData: [],
    staleTime: Infinity,
  }).subscribe(() => {});
  startLiveRefresh({pushGateway}, queryClient);

  const sendRefresh = resource =>
    pushGateway.emitLiveEvent({type: 'refresh', resources: [resource]});
  return {fetchFeed, sendRefresh};
};

beforeEach(() => jest.useFakeTimers());

test('an event for another resource refetches nothing', async () => {
  const {fetchFeed, sendRefresh} = observeFeedQuery();

  sendRefresh('tickets');
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);

  expect(fetchFeed).not.toHaveBeenCalled();
});

test('events during a refetch cause one more refetch', async () => {
  const {fetchFeed, sendRefresh} = observeFeedQuery();

  for (let eventIndex = 0; eventIndex < 100; eventIndex += 1) {
    sendRefresh('feed');
  }
  await jest.advanceTimersByTimeAsync(10 * RESPONSE_TIME_MS);

  expect(fetchFeed).toHaveBeenCalledTimes(2);
});
