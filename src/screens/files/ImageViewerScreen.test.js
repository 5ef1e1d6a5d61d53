import {fireEventAsync, screen} from '@testing-library/react-native';
import {createDownloadDevice} from '../../../dev/testing/files';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/render';
import ImageViewerScreen from './ImageViewerScreen';

const renderViewer = initialIndex =>
  renderScreen(<ImageViewerScreen />, {
    services: createDownloadDevice('pixels').services,
    params: {paths: ['/files/1', '/files/2'], initialIndex},
  });

const swipeLeft = photo => fireEventAsync(photo, 'shiftingEnd', {}, {dx: -120});

beforeEach(() => jest.useFakeTimers());

test('the last photo has no next photo', async () => {
  await renderViewer(1);

  await screen.findByLabelText('Photo 2 of 2');

  expect(screen.getByRole('button', {name: 'Next photo'})).toBeDisabled();
});

test('a button shows the next photo', async () => {
  await renderViewer(0);

  await pressButton('Next photo');

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeVisible();
});

test('a swipe shows the next photo', async () => {
  await renderViewer(0);

  await swipeLeft(await screen.findByLabelText('Photo 1 of 2'));

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeVisible();
});

test('panning a zoomed photo does not change the photo', async () => {
  await renderViewer(0);
  await pressButton('Zoom in');

  await swipeLeft(screen.getByLabelText('Photo 1 of 2'));

  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('a photo that cannot be decoded is explained', async () => {
  await renderViewer(0);

  await fireEventAsync(await screen.findByLabelText('Photo 1 of 2'), 'error');

  expect(screen.getByText('This file is damaged')).toBeVisible();
});
