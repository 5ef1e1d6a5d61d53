import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

const Logo = ({size = 38}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={48} fill="#0066CC" />
      <Path
        d="M33 24h30a13 13 0 0 1 13 13v16a13 13 0 0 1-13 13H46L32 77V66a13 13 0 0 1-12-13V37a13 13 0 0 1 13-13z"
        fill="#FFFFFF"
      />
      <G fill="none" strokeWidth={5} strokeLinecap="round">
        <Path d="M31 39q5.7-6 11.3 0t11.4 0T65 39" stroke="#0066CC" />
        <Path d="M31 52q5.7-6 11.3 0t11.4 0T65 52" stroke="#00B4E6" />
      </G>
    </Svg>
  </View>
);

export default Logo;
