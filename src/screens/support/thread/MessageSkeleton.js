import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../../context/ThemeContext';

const BUBBLE_SHAPES = [
  {width: '72%', height: 64, alignSelf: 'flex-end'},
  {width: '80%', height: 88},
  {width: '48%', height: 40, alignSelf: 'flex-end'},
];

const MessageSkeleton = () => {
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}>
      {BUBBLE_SHAPES.map(shape => (
        <View key={shape.width} style={[styles.bubble, shape]} />
      ))}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    skeleton: {gap: theme.spacing.xl, paddingTop: theme.spacing.md},
    bubble: {
      borderRadius: theme.radius.card,
      backgroundColor: theme.colors.border,
    },
  });

export default MessageSkeleton;
