import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useStyles} from '../../context/ThemeContext';
import {getInputBoxStyle} from '../../theme/commonStyles';
import {SIGNATURE_COLORS} from '../../theme/signatureColors';

/** `children` are SVG elements. The baseline is not part of the exported image. */
const SignatureCanvas = ({svgRef, style, children}) => {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.canvas, style]}>
      <Svg ref={svgRef} width="100%" height="100%">
        <Rect width="100%" height="100%" fill={SIGNATURE_COLORS.background} />
        {children}
      </Svg>
      <View style={styles.baseline} />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    canvas: {
      ...getInputBoxStyle(theme),
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    baseline: {
      position: 'absolute',
      top: '72%',
      left: theme.spacing.xl,
      right: theme.spacing.xl,
      height: 1,
      backgroundColor: SIGNATURE_COLORS.baseline,
    },
  });

export default SignatureCanvas;
