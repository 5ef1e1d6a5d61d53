import fc from 'fast-check';
import {createTestUser} from '../../dev/testing/accounts';
import {
  createFakeServer,
  createHttpError,
  createNetworkError,
} from '../../dev/testing/fakeServer';
import {createTestDevice} from '../../dev/testing/testDevice';
import {
  createLocalFile,
  createNote,
  NOTE_ROUTE,
  startTestRuntime,
} from '../../dev/testing/testRuntime';
import {selectEntries} from '../store/offlineQueueSlice';

const SEED = 20270108;
const SEQUENCE_COUNT = 1_000;
const RECORD_IDS = ['a', 'b', 'c'];
const MAX_RETRY_DELAY_MS = 300_000;

const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constant('write'),
      recordId: fc.constantFrom(...RECORD_IDS),
      hasFile: fc.boolean(),
    }),
  },
  fc.record({name: fc.constant('setOnline'), isOnline: fc.boolean()}),
  fc.record({name: fc.constant('advanceTime'), durationMs: fc.nat(5_000)}),
  {weight: 2, arbitrary: fc.record({name: fc.constant('restart')})},
);

// Only `microtaskCount` microtasks run before the next action, which therefore
// can interrupt an upload, a request or a storage write.
const stepsArbitrary = fc.array(
  fc.record({action: actionArbitrary, microtaskCount: fc.nat(80)}),
  {
    minLength: 3,
    maxLength: 12,
  },
);

const faultsArbitrary = fc.array(
  fc.constantFrom('none', 'lostRequest', 'lostResponse', 'serverError'),
  {maxLength: 8},
);

/** Models the server's idempotency rule. Each request takes the next fault. */
const createFaultyServer = faults => {
  const remainingFaults = [...faults];
  const bodiesByKey = new Map();
  const appliedWrites = [];
  let uploadCount = 0;

  const injectFault = handleRequest => request => {
    const fault = remainingFaults.shift();
    if (fault === 'lostRequest') {
      throw createNetworkError();
    }
    if (fault === 'serverError') {
      throw createHttpError(500, 'internal_error');
    }
    const response = handleRequest(request);
    if (fault === 'lostResponse') {
      throw createNetworkError();
    }
    return response;
  };

  const storeFile = () => {
    uploadCount += 1;
    return {path: `/files/${uploadCount}`};
  };

  const applyWrite = ({headers, params, body}) => {
    const key = headers['Idempotency-Key'];
    if (!bodiesByKey.has(key)) {
      bodiesByKey.set(key, JSON.stringify(body));
      appliedWrites.push({
        recordId: params.recordId,
        writeIndex: body.writeIndex,
        hasFile: 'photo' in body.filePaths,
      });
    } else if (bodiesByKey.get(key) !== JSON.stringify(body)) {
      throw createHttpError(409, 'idempotency_key_reused');
    }
  };

  const server = createFakeServer({
    'POST /files': injectFault(storeFile),
    [NOTE_ROUTE]: injectFault(applyWrite),
  });
  return {server, appliedWrites, clearFaults: () => remainingFaults.splice(0)};
};

/** Starts an app whose storage, file and network calls never return once killed. */
const startKillableApp = async ({services, server}) => {
  let isAlive = true;
  const guardFunction =
    originalFunction =>
    (...args) =>
      isAlive ? originalFunction(...args) : new Promise(() => {});
  const guardService = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [
        name,
        guardFunction(method),
      ]),
    );

  const app = await startTestRuntime({
    server: {httpAdapter: guardFunction(server.httpAdapter)},
    services: {
      ...services,
      storage: guardService(services.storage),
      files: guardService(services.files),
    },
  });

  const killApp = () => {
    isAlive = false;
    app.stop();
  };
  return {...app, killApp};
};

const runMicrotasks = async microtaskCount => {
  for (let index = 0; index < microtaskCount; index += 1) {
    await Promise.resolve();
  }
};

const runSequence = async (steps, faults) => {
  const {server, appliedWrites, clearFaults} = createFaultyServer(faults);
  const device = await createTestDevice({server, user: createTestUser()});
  const confirmedWrites = [];
  let app = await startKillableApp(device);

  const actions = {
    write: async ({recordId, hasFile}) => {
      const writeIndex = confirmedWrites.length;
      const files = hasFile ? {photo: await createLocalFile(app.services)} : {};
      await app.queue.enqueue(
        createNote({recordId, payload: {writeIndex}, files}),
      );
      confirmedWrites.push({recordId, writeIndex, hasFile});
    },
    setOnline: ({isOnline}) => device.controls.setOnline(isOnline),
    advanceTime: ({durationMs}) => jest.advanceTimersByTime(durationMs),
    restart: async () => {
      app.killApp();
      app = await startKillableApp(device);
    },
  };

  for (const {action, microtaskCount} of steps) {
    await actions[action.name](action);
    await runMicrotasks(microtaskCount);
  }
  clearFaults();
  device.controls.setOnline(true);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  const remainingEntries = selectEntries(app.store.getState());
  app.killApp();
  jest.clearAllTimers();
  return {confirmedWrites, appliedWrites, remainingEntries};
};

const groupByRecord = writes =>
  RECORD_IDS.map(recordId =>
    writes.filter(write => write.recordId === recordId),
  );

jest.setTimeout(180_000);

test('every confirmed write reaches the server once, in order per record', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const {confirmedWrites, appliedWrites, remainingEntries} =
        await runSequence(steps, faults);

      expect(groupByRecord(appliedWrites)).toEqual(
        groupByRecord(confirmedWrites),
      );
      expect(remainingEntries).toEqual([]);
    }),
    {seed: SEED, numRuns: SEQUENCE_COUNT},
  );
});
