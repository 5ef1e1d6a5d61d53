import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {getCardStyle} from '../theme/commonStyles';
import Touchable from './Touchable';

/** With onPress the whole card is one button, so it must contain no other. */
const Card = ({style, ...containerProps}) => {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
};

const createStyles = theme =>
  StyleSheet.create({
    card: {
      ...getCardStyle(theme),
      gap: theme.spacing.sm,
      padding: theme.spacing.lg,
    },
  });

export default Card;
