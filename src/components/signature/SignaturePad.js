import {memo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Path} from 'react-native-svg';
import {SIGNATURE_COLORS} from '../../theme/signatureColors';
import SignatureCanvas from './SignatureCanvas';
import {formatStrokePath} from './strokes';

const StrokePath = memo(({stroke}) => (
  <Path
    d={formatStrokePath(stroke)}
    fill="none"
    stroke={SIGNATURE_COLORS.stroke}
    strokeWidth={2.75}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
));

/** Shows `strokes`. Calls onStrokeEnd with each new one, and onResize({width, height}). */
const SignaturePad = ({svgRef, strokes, onStrokeEnd, onResize}) => {
  const [activeStroke, setActiveStroke] = useState([]);
  // Several touch events can arrive between two renders.
  const activeStrokeRef = useRef(activeStroke);

  const updateActiveStroke = stroke => {
    activeStrokeRef.current = stroke;
    setActiveStroke(stroke);
  };

  const addPoint = ({x, y}) =>
    updateActiveStroke([...activeStrokeRef.current, {x, y}]);

  const endStroke = () => {
    if (activeStrokeRef.current.length > 0) {
      onStrokeEnd(activeStrokeRef.current);
      updateActiveStroke([]);
    }
  };

  const handleLayout = ({nativeEvent: {layout}}) => {
    if (layout.width > 0 && layout.height > 0) {
      onResize(layout);
    }
  };

  const gesture = usePanGesture({
    testID: 'signature-pad',
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        accessibilityHint="Draw here, or use the button below to type your name"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.pad}>
        <SignatureCanvas svgRef={svgRef} style={StyleSheet.absoluteFill}>
          {strokes.map((stroke, index) => (
            <StrokePath key={index} stroke={stroke} />
          ))}
          {activeStroke.length > 0 && <StrokePath stroke={activeStroke} />}
        </SignatureCanvas>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  pad: {height: 220, flexShrink: 1},
});

export default SignaturePad;
