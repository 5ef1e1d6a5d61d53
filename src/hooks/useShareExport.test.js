import {screen, waitFor} from '@testing-library/react-native';
import {createDownloadDevice} from '../../dev/testing/files';
import {pressButton} from '../../dev/testing/interactions';
import {renderScreen} from '../../dev/testing/render';
import Button from '../components/Button';
import {useShareExport} from './useShareExport';

const CSV_EXPORT = {path: '/export', fileName: 'Rides.csv', mime: 'text/csv'};

const ExportButton = () => {
  const {shareExport} = useShareExport();
  return <Button label="Export" onPress={() => shareExport(CSV_EXPORT)} />;
};

beforeEach(() => jest.useFakeTimers());

test('an export opens in the share sheet under its file name', async () => {
  const {services, controls} = createDownloadDevice('Name\r\n');
  await renderScreen(<ExportButton />, {services});

  await pressButton('Export');

  await waitFor(() =>
    expect(controls.getState().shares).toEqual([
      {name: 'Rides.csv', mime: 'text/csv', base64: btoa('Name\r\n')},
    ]),
  );
});

test('a failed export is reported and not shared', async () => {
  const {services, controls, handleDownload} = createDownloadDevice();
  handleDownload.mockReturnValue({status: 500});
  await renderScreen(<ExportButton />, {services});

  await pressButton('Export');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(controls.getState().shares).toEqual([]);
});
