import {StyleSheet} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import AppText from '../AppText';

const SectionHeader = ({title}) => {
  const styles = useStyles(createStyles);

  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textSecondary"
      style={styles.title}>
      {title}
    </AppText>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    title: {padding: theme.spacing.xs, paddingBottom: theme.spacing.sm},
  });

export default SectionHeader;
