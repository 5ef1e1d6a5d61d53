import {StyleSheet, View} from 'react-native';
import SubmissionStatusBadge from '../../../components/forms/SubmissionStatusBadge';
import {useStyles} from '../../../context/ThemeContext';

// The badge moves below the title before the title gets narrower than this.
const MIN_TITLE_WIDTH = 130;

/** `children` is the title. */
const TitleWithStatus = ({status, children}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <View style={styles.title}>{children}</View>
      <SubmissionStatusBadge status={status} />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs},
    title: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_TITLE_WIDTH * theme.fontScale,
    },
  });

export default TitleWithStatus;
