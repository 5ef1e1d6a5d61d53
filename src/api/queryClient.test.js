import {QueryObserver} from '@tanstack/react-query';
import {createQueryClient, invalidateResources} from './queryClient';

const LATENCY_MS = 5_000;

const respondSlowly = body =>
  new Promise(resolve => setTimeout(resolve, LATENCY_MS, body));

test('a list includes a write that completed during its first load', async () => {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  let serverTickets = [];
  new QueryObserver(queryClient, {
    queryKey: ['tickets'],
    queryFn: () => respondSlowly(serverTickets),
  }).subscribe(() => {});

  serverTickets = ['new ticket'];
  invalidateResources(queryClient, ['tickets']);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);

  expect(queryClient.getQueryData(['tickets'])).toEqual(['new ticket']);
});
