import {useState} from 'react';

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;

const SCALE_STEPS = [MIN_SCALE, 1.5, 2, 3, MAX_SCALE];
const SCALE_EPSILON = 0.001;
const STEP_TOLERANCE = 0.05;

/**
 * Zoom buttons for a view that gestures zoom too. Pass `requestedScale` to the
 * view and have it report to `setCurrentScale`. The two are separate because
 * Android's PDF view reloads whenever a prop changes.
 */
export const useZoom = () => {
  const [requestedScale, setRequestedScale] = useState(MIN_SCALE);
  const [currentScale, setCurrentScale] = useState(MIN_SCALE);

  const requestScale = scale => {
    // After a gesture, repeating the last request would not update the view.
    const offset = scale === MAX_SCALE ? -SCALE_EPSILON : SCALE_EPSILON;
    setRequestedScale(scale === requestedScale ? scale + offset : scale);
    setCurrentScale(scale);
  };

  const largerScale = SCALE_STEPS.find(
    step => step > currentScale + STEP_TOLERANCE,
  );
  const smallerScale = SCALE_STEPS.findLast(
    step => step < currentScale - STEP_TOLERANCE,
  );

  return {
    requestedScale,
    setCurrentScale,
    canZoomIn: Boolean(largerScale),
    canZoomOut: Boolean(smallerScale),
    zoomIn: () => requestScale(largerScale),
    zoomOut: () => requestScale(smallerScale),
  };
};
