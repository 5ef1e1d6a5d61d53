import {createRuntime} from '../../src/runtime/createRuntime';
import {createTestDevice} from './testDevice';

export const NOTE_ROUTE = 'POST /notes/:recordId';

/** A queue operation that stands for any area's write. */
const NOTE_OPERATION = {
  type: 'addNote',
  send: async (client, {recordId, payload, filePaths}) =>
    (await client.post(`/notes/${recordId}`, {...payload, filePaths})).data,
};

export const createNote = overrides => ({
  type: NOTE_OPERATION.type,
  recordId: 'a',
  title: 'Note',
  payload: {text: 'first'},
  ...overrides,
});

/**
 * Starts a runtime without React. `operation` overrides parts of the note
 * operation; the other options are those of `createTestDevice`.
 */
export const startTestRuntime = async ({operation, ...deviceOptions} = {}) => {
  const device = await createTestDevice(deviceOptions);
  const sessionEndReasons = [];
  const runtime = createRuntime({
    services: device.services,
    onSessionEnded: reason => sessionEndReasons.push(reason),
    getOperation: () => ({...NOTE_OPERATION, ...operation}),
  });
  await runtime.start();
  return {...device, ...runtime, sessionEndReasons};
};

/** Writes a temporary file, as a picker does. */
export const createLocalFile = async ({files}, name = 'photo.jpg') => {
  const path = files.createTemporaryPath(name);
  await files.writeText(path, name);
  return {path, name, mime: 'image/jpeg', sizeBytes: name.length};
};
