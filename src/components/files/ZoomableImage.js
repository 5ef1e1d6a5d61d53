import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {useEffect, useRef} from 'react';
import {Image, StyleSheet} from 'react-native';
import {MAX_SCALE, MIN_SCALE, useZoom} from '../../hooks/useZoom';
import ZoomControls from './ZoomControls';

const MIN_SWIPE_DISTANCE = 60;
// Each double tap doubles the scale, and resets it at MAX_SCALE.
const DOUBLE_TAP_STEP = 1;

/**
 * An image that pinch, double tap and buttons zoom. While it is not zoomed,
 * onSwipe receives 1 for a swipe to the left and -1 for one to the right.
 */
const ZoomableImage = ({uri, label, onSwipe, onError}) => {
  const zoom = useZoom();
  const viewRef = useRef(null);
  const centerRef = useRef(null);

  // Without a center, the library leaves a panned image outside the borders.
  useEffect(() => {
    if (centerRef.current) {
      viewRef.current.zoomTo(zoom.requestedScale, centerRef.current);
    }
  }, [zoom.requestedScale]);

  const handleLayout = ({nativeEvent: {layout}}) => {
    centerRef.current = {x: layout.width / 2, y: layout.height / 2};
  };

  const handleDragEnd = (_event, {dx}) => {
    if (!zoom.canZoomOut && Math.abs(dx) >= MIN_SWIPE_DISTANCE) {
      onSwipe?.(-Math.sign(dx));
    }
  };

  return (
    <>
      <ReactNativeZoomableView
        ref={viewRef}
        minZoom={MIN_SCALE}
        maxZoom={MAX_SCALE}
        zoomStep={DOUBLE_TAP_STEP}
        disablePanOnInitialZoom
        visualTouchFeedbackEnabled={false}
        onLayout={handleLayout}
        onZoomEnd={(_event, _gesture, view) =>
          zoom.setCurrentScale(view.zoomLevel)
        }
        onDoubleTapAfter={(_event, view) =>
          zoom.setCurrentScale(view.zoomLevel)
        }
        onShiftingEnd={handleDragEnd}>
        <Image
          accessible
          aria-label={label}
          accessibilityIgnoresInvertColors
          source={{uri}}
          resizeMode="contain"
          // Android would otherwise decode at the size before zooming.
          resizeMethod="none"
          onError={() => onError({code: 'damaged'})}
          style={styles.image}
        />
      </ReactNativeZoomableView>
      <ZoomControls zoom={zoom} />
    </>
  );
};

const styles = StyleSheet.create({
  image: {width: '100%', height: '100%'},
});

export default ZoomableImage;
