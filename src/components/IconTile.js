import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import {getToneColors} from '../theme/tones';
import Icon from './Icon';

const IconTile = ({icon, tone = 'info'}) => {
  const styles = useStyles(createStyles);
  const {background} = getToneColors(useTheme(), tone);

  return (
    <View style={[styles.tile, {backgroundColor: background}]}>
      <Icon name={icon} size={22} color={tone} />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    tile: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: theme.radius.button,
    },
  });

export default IconTile;
