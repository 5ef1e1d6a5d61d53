import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

export const SKY_COLOR = '#03214A';

const TREE_PATH = 'M0-50 9-30H5l10 17H9L20 5H2v7h-4V5h-18l11-18h-6l10-17h-4z';
const TREE_TRANSFORMS = [
  'translate(28 226) scale(1.1)',
  'translate(66 222) scale(0.8)',
  'translate(100 216) scale(0.6)',
  'translate(292 216) scale(0.6)',
  'translate(326 222) scale(0.9)',
  'translate(366 228) scale(1.2)',
];

/** A river valley at night that covers its parent. */
const SignInBackground = ({style}) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, style]}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 300"
      preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SKY_COLOR} />
          <Stop offset="0.6" stopColor="#1479CF" />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={300} fill="url(#sky)" />
      <Circle cx={252} cy={150} r={20} fill="#FFFFFF" opacity={0.85} />
      <Path
        d="M0 180 60 128l36 26 48-32 70 56 50-22 52-34 74 58v120H0z"
        fill="#0F5599"
      />
      <Path d="M0 190q90-34 195 12 100-44 195-14v112H0z" fill="#0A3D73" />
      <Path d="M0 232q190-44 390 0v68H0z" fill="#06264B" />
      <Path
        d="M192 202q36 14 0 32t-62 66h170q-84-34-66-58t-34-40z"
        fill="#35C6F4"
      />
      {TREE_TRANSFORMS.map(transform => (
        <Path
          key={transform}
          d={TREE_PATH}
          transform={transform}
          fill="#06264B"
        />
      ))}
    </Svg>
  </View>
);

export default SignInBackground;
