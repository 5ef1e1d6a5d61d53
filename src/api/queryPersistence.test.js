import createFakeServices from '../../dev/fakes/createFakeServices';
import {getUserStorageKey} from '../store/storageKeys';
import {ApiError} from './ApiError';
import {createQueryClient} from './queryClient';
import {
  MAX_CACHE_LENGTH,
  MAX_PERSISTED_PAGE_COUNT,
  startQueryPersistence,
} from './queryPersistence';

let storage;
let queryClient;
let persistence;

const cacheQuery = (queryKey, data, meta = {persist: true}) =>
  queryClient.prefetchQuery({queryKey, queryFn: () => data, meta});

const failRefetch = (queryKey, status) =>
  queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new ApiError({status, code: 'http_error'})),
    staleTime: 0,
    meta: {persist: true},
  });

const cacheLongItems = async () => {
  for (let index = 0; index < 100; index += 1) {
    await cacheQuery(['item', index], 'ᐊ'.repeat(MAX_CACHE_LENGTH / 50));
  }
};

const restoreQueryData = async (queryKey, userId = 'mary') => {
  await jest.advanceTimersByTimeAsync(3_000);
  const restoredClient = createQueryClient();
  await startQueryPersistence({queryClient: restoredClient, storage, userId});
  return restoredClient.getQueryData(queryKey);
};

beforeEach(async () => {
  jest.useFakeTimers();
  ({storage} = createFakeServices().services);
  queryClient = createQueryClient();
  persistence = await startQueryPersistence({
    queryClient,
    storage,
    userId: 'mary',
  });
});

test('a query that opts in is restored', async () => {
  await cacheQuery(['feed'], 'posts');

  expect(await restoreQueryData(['feed'])).toBe('posts');
});

test('a query that does not opt in is not restored', async () => {
  await cacheQuery(['feed'], 'search results', {});

  expect(await restoreQueryData(['feed'])).toBeUndefined();
});

test('admin data is not restored even if it opts in', async () => {
  await cacheQuery(['adminSubmissions'], 'answers');

  expect(await restoreQueryData(['adminSubmissions'])).toBeUndefined();
});

test('another user does not get the cache', async () => {
  await cacheQuery(['feed'], 'posts');

  expect(await restoreQueryData(['feed'], 'tom')).toBeUndefined();
});

test('data survives a refetch that fails with a server error', async () => {
  await cacheQuery(['feed'], 'posts');
  await failRefetch(['feed'], 500);

  expect(await restoreQueryData(['feed'])).toBe('posts');
});

test('data that the server now hides is dropped', async () => {
  await cacheQuery(['item', 1], 'post');
  await failRefetch(['item', 1], 404);

  expect(await restoreQueryData(['item', 1])).toBeUndefined();
});

test('only the first pages of a list are kept', async () => {
  const pages = [1, 2, 3, 4, 5];
  await cacheQuery(['feed'], {pages, pageParams: pages});

  const restoredData = await restoreQueryData(['feed']);

  expect(restoredData.pages).toEqual(pages.slice(0, MAX_PERSISTED_PAGE_COUNT));
});

test('the stored cache stays within its limit', async () => {
  await cacheLongItems();
  await jest.advanceTimersByTimeAsync(3_000);

  const text = await storage.getItem(getUserStorageKey('mary', 'queryCache'));

  expect(text.length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  expect(text.length).toBeGreaterThan(MAX_CACHE_LENGTH * 0.9);
});

test('many newer posts do not evict the forms', async () => {
  const forms = 'f'.repeat(MAX_CACHE_LENGTH / 10);
  await cacheQuery(['forms'], forms);
  await jest.advanceTimersByTimeAsync(1_000);
  await cacheLongItems();

  expect(await restoreQueryData(['forms'])).toHaveLength(forms.length);
});

test('a throttled write does not recreate a removed cache', async () => {
  await cacheQuery(['feed'], 'posts');

  await persistence.removeCache();

  expect(await restoreQueryData(['feed'])).toBeUndefined();
});
