import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {getToneColors} from '../theme/tones';
import {getInitials} from '../utils/text';
import AppText from './AppText';
import Icon from './Icon';

/** Decorative initials; the name must also appear as text beside it. */
const Avatar = ({name, tone = 'info', size = 40}) => {
  const {background} = getToneColors(useTheme(), tone);
  const initials = getInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: background,
        },
      ]}>
      {initials ? (
        <AppText
          variant="cardTitle"
          color={tone}
          allowFontScaling={false}
          style={{fontSize: size * 0.38, lineHeight: size * 0.6}}>
          {initials}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.6} color={tone} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});

export default Avatar;
