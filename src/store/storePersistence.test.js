import createFakeServices from '../../dev/fakes/createFakeServices';
import {createStore} from './createStore';
import {persistedValueSet} from './persistedValuesSlice';
import {getUserStorageKey} from './storageKeys';
import {createStorePersistence} from './storePersistence';

const STORAGE_KEY = getUserStorageKey('mary', 'persistedValues');
let storage;

const openStore = async (userId, sliceOverrides) => {
  const store = createStore();
  const slice = {
    name: 'persistedValues',
    scope: 'user',
    version: 1,
    ...sliceOverrides,
  };
  const persistence = createStorePersistence({store, storage, slices: [slice]});
  await persistence.restoreStore(userId);
  return {
    ...persistence,
    getValues: () => store.getState().persistedValues,
    setNote: value => store.dispatch(persistedValueSet({name: 'note', value})),
  };
};

const saveNote = async (userId, value, sliceOverrides) => {
  const {setNote, stopSaving} = await openStore(userId, sliceOverrides);
  setNote(value);
  await stopSaving();
};

const readValues = async (userId, sliceOverrides) =>
  (await openStore(userId, sliceOverrides)).getValues();

beforeEach(() => {
  ({storage} = createFakeServices().services);
});

test('a user slice is restored for that user only', async () => {
  await saveNote('mary', 'ᐊᐃ');

  expect(await readValues('mary')).toEqual({note: 'ᐊᐃ'});
  expect(await readValues('tom')).toEqual({});
  expect(await readValues(null)).toEqual({});
});

test('a device slice is restored for everyone', async () => {
  await saveNote('mary', 'dark', {scope: 'device'});

  expect(await readValues('tom', {scope: 'device'})).toEqual({note: 'dark'});
});

test('an older version is migrated', async () => {
  await saveNote('mary', 'hello');
  const migrate = ({note}) => ({notes: [note]});

  expect(await readValues('mary', {version: 2, migrate})).toEqual({
    notes: ['hello'],
  });
});

test.each([
  ['damaged JSON', '{"version":1,"sta'],
  ['a newer version', '{"version":2,"state":{"note":"hello"}}'],
])('%s is backed up instead of loaded', async (_, text) => {
  await storage.setItem(STORAGE_KEY, text);

  expect(await readValues('mary')).toEqual({});
  const backup = await storage.getItem(`${STORAGE_KEY}/unreadable`);
  expect(JSON.parse(backup).text).toBe(text);
});

test('a failed write is repeated by the next flush', async () => {
  const {setNote, flushStore} = await openStore('mary');
  const {setItem} = storage;
  storage.setItem = () => Promise.reject(new Error('disk full'));
  setNote('hello');
  await expect(flushStore()).rejects.toThrow('disk full');

  storage.setItem = setItem;
  await flushStore();

  expect(await readValues('mary')).toEqual({note: 'hello'});
});

test('a change made while screens unmount is saved', async () => {
  const {setNote, stopSaving} = await openStore('mary');

  const finalWrite = stopSaving();
  setNote('autosaved');
  await finalWrite;

  expect(await readValues('mary')).toEqual({note: 'autosaved'});
});

test('a stopped store cannot overwrite its successor', async () => {
  const stoppedStore = await openStore('mary');
  await stoppedStore.stopSaving();
  await saveNote('mary', 'new');

  stoppedStore.setNote('late');

  await expect(stoppedStore.flushStore()).rejects.toThrow('stopped');
  expect(await readValues('mary')).toEqual({note: 'new'});
});
