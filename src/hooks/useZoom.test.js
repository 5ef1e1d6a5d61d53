import {act, renderHook} from '@testing-library/react-native';
import {MAX_SCALE, useZoom} from './useZoom';

test('zoomIn continues from the scale that a gesture reached', () => {
  const {result} = renderHook(useZoom);
  act(() => result.current.setCurrentScale(2.2));

  act(() => result.current.zoomIn());

  expect(result.current.requestedScale).toBe(3);
});

test('a gesture does not change requestedScale', () => {
  const {result} = renderHook(useZoom);

  act(() => result.current.setCurrentScale(2.2));

  expect(result.current.requestedScale).toBe(1);
});

test('zoomOut to the last requested scale still changes requestedScale', () => {
  const {result} = renderHook(useZoom);
  act(() => result.current.setCurrentScale(1.3));

  act(() => result.current.zoomOut());

  expect(result.current.requestedScale).toBeCloseTo(1);
  expect(result.current.requestedScale).not.toBe(1);
});

test('zooming in stops at MAX_SCALE', () => {
  const {result} = renderHook(useZoom);

  act(() => result.current.setCurrentScale(MAX_SCALE));

  expect(result.current.canZoomIn).toBe(false);
});
