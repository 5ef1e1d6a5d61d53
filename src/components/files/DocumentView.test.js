import {screen} from '@testing-library/react-native';
import {
  createDownloadDevice,
  createTestFile,
  TWO_PAGE_PDF,
} from '../../../dev/testing/files';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/render';
import DocumentView from './DocumentView';
import DownloadList from './DownloadList';

const renderDocument = ({services}, file = createTestFile()) =>
  renderScreen(<DocumentView file={file} />, {services});

const downloadDocument = async device => {
  await renderDocument(device);
  await screen.findByText('Page 1 of 2');
  await pressButton('Download');
  await screen.findByRole('button', {name: 'Saved'});
  await screen.unmountAsync();
};

beforeEach(() => jest.useFakeTimers());

test('progress shows until the file has arrived', async () => {
  const device = createDownloadDevice();
  device.handleDownload.mockReturnValue(new Promise(() => {}));

  await renderDocument(device);

  expect(screen.getByRole('progressbar', {name: 'Opening'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
});

test('Share passes the name and the bytes to the share sheet', async () => {
  const device = createDownloadDevice();
  const name = 'ᐊᓂᔑᓈᐯ réunion 1.pdf';
  await renderDocument(device, createTestFile({fileName: name}));
  await screen.findByText('Page 1 of 2');

  await pressButton('Share');

  expect(device.controls.getState().shares).toEqual([
    {name, mime: 'application/pdf', base64: btoa(TWO_PAGE_PDF)},
  ]);
});

test('a JPEG can be printed', async () => {
  const device = createDownloadDevice('pixels');
  const file = createTestFile({fileName: 'Poster.jpg', mime: 'image/jpeg'});
  await renderDocument(device, file);
  await screen.findByLabelText('Poster.jpg');

  await pressButton('Print');

  expect(device.controls.getState().printJobs).toMatchObject([
    {name: 'Poster.jpg'},
  ]);
});

test('a damaged PDF is explained and cannot be printed', async () => {
  await renderDocument(createDownloadDevice('not a PDF'));

  expect(await screen.findByText('This file is damaged')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Print'})).toBeDisabled();
});

test('a password-protected PDF is explained and can be shared', async () => {
  await renderDocument(createDownloadDevice('%PDF-1.7 /Encrypt'));

  expect(await screen.findByText('This file has a password')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
});

test('Retry opens a document whose first request failed', async () => {
  const device = createDownloadDevice();
  device.handleDownload.mockReturnValueOnce({status: 503});
  await renderDocument(device);

  await pressButton('Retry');

  expect(await screen.findByText('Page 1 of 2')).toBeVisible();
});

test('a failed save is reported', async () => {
  const device = createDownloadDevice();
  device.modules.fileSystem.copyFile = () =>
    Promise.reject(new Error('ENOSPC'));
  await renderDocument(device);
  await screen.findByText('Page 1 of 2');

  await pressButton('Download');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

test('a download opens offline after the system purged the cache', async () => {
  const device = createDownloadDevice();
  const {services} = device;
  await downloadDocument(device);
  await services.files.removePath(services.files.getCacheDirectory(null));
  device.controls.setOnline(false);
  await renderScreen(<DownloadList />, {services});

  await pressButton(/^Agenda\.pdf/);

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test('a removed download leaves the list', async () => {
  const device = createDownloadDevice();
  await downloadDocument(device);
  await renderScreen(<DownloadList />, {services: device.services});

  await pressButton('Remove Agenda.pdf');
  await pressButton('Remove');

  expect(await screen.findByText('No downloads yet')).toBeVisible();
});
