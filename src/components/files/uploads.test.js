import {act, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {
  createFakeServer,
  createHttpError,
} from '../../../dev/testing/fakeServer';
import {createTestFile} from '../../../dev/testing/files';
import {pressButton} from '../../../dev/testing/interactions';
import {createTestUser, renderScreen} from '../../../dev/testing/render';
import {useUploads} from '../../hooks/useUploads';
import Button from '../Button';
import FileSourceSheet from './FileSourceSheet';
import UploadRow from './UploadRow';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const SERVER_FILE = createTestFile();

const AttachmentForm = props => {
  const [isPicking, setIsPicking] = useState(false);
  const {uploads, addFile, retryUpload, removeUpload, isComplete} =
    useUploads(props);

  return (
    <>
      {uploads.map(upload => (
        <UploadRow
          key={upload.key}
          upload={upload}
          onRetry={retryUpload}
          onRemove={removeUpload}
        />
      ))}
      <Button label="Attach" onPress={() => setIsPicking(true)} />
      <Button label="Send" disabled={!isComplete} />
      <FileSourceSheet
        isVisible={isPicking}
        onPick={addFile}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
};

const renderForm = (uploadHandler, props) =>
  renderScreen(<AttachmentForm {...props} />, {
    server: createFakeServer({
      'POST /files': uploadHandler,
      'GET /files/:id/metadata': SERVER_FILE,
    }),
    user: createTestUser(),
  });

const pickFile = async (controls, content = '%PDF-') => {
  controls.selectFiles([{name: 'Agenda.pdf', content}]);
  await pressButton('Attach');
  await pressButton('Choose a file');
};

beforeEach(() => jest.useFakeTimers());

test('a file of exactly 10 MB is uploaded', async () => {
  const onChange = jest.fn();
  const {controls} = await renderForm(SERVER_FILE, {onChange});

  await pickFile(controls, '%PDF-'.padEnd(TEN_MEGABYTES));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith([SERVER_FILE]));
});

test('a file one byte over 10 MB is refused before it is sent', async () => {
  const {controls, server} = await renderForm(SERVER_FILE);

  await pickFile(controls, '%PDF-'.padEnd(TEN_MEGABYTES + 1));

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.getRequests('POST /files')).toEqual([]);
});

test('text named .pdf is refused', async () => {
  const {controls} = await renderForm(SERVER_FILE);

  await pickFile(controls, 'plain text');

  expect(await screen.findByText(/Choose a PDF or a photo/)).toBeOnTheScreen();
});

test('the form is incomplete while an upload is in progress', async () => {
  const {controls} = await renderForm(() => new Promise(() => {}));

  await pickFile(controls);

  await screen.findByRole('progressbar', {name: 'Uploading Agenda.pdf'});
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('Retry sends a failed upload again', async () => {
  const {controls, server} = await renderForm(() => {
    throw createHttpError(503, 'storage_unavailable');
  });
  await pickFile(controls);
  await screen.findByText(/can’t store files right now/);

  server.on('POST /files', SERVER_FILE);
  await pressButton('Retry');

  expect(await screen.findByText('Uploaded · 184 KB')).toBeOnTheScreen();
});

test('a file removed during its upload is not attached', async () => {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  const onChange = jest.fn();
  const {controls} = await renderForm(() => response, {onChange});
  await pickFile(controls);

  await pressButton('Remove Agenda.pdf');
  await act(async () => sendResponse(SERVER_FILE));

  expect(onChange).toHaveBeenLastCalledWith([]);
});

test('an initial file that has only a path shows its name', async () => {
  await renderForm(SERVER_FILE, {initialFiles: [{path: SERVER_FILE.path}]});

  expect(await screen.findByText('Agenda.pdf')).toBeOnTheScreen();
});

test('a denied camera permission leads to the system settings', async () => {
  const {controls, modules} = await renderForm(SERVER_FILE);
  modules.imagePicker.launchCamera = async () => ({errorCode: 'permission'});
  await pressButton('Attach');
  await pressButton('Take a photo');

  await screen.findByText('Allow camera access in settings');
  await pressButton('Open settings');

  await waitFor(() =>
    expect(controls.getState().openedUrls).toEqual(['app-settings:']),
  );
});
