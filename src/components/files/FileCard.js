import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getCardStyle} from '../../theme/commonStyles';
import IconButton from '../IconButton';
import ListRow from '../lists/ListRow';

/** The card of one file. children appear below its row. */
const FileCard = ({name, onRemove, children, ...rowProps}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.card}>
      <ListRow
        title={name}
        action={
          onRemove && (
            <IconButton
              icon="close"
              label={`Remove ${name}`}
              onPress={onRemove}
            />
          )
        }
        {...rowProps}
      />
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {...getCardStyle(theme), overflow: 'hidden'},
    details: {
      paddingHorizontal: theme.spacing.lg,
      paddingBottom: theme.spacing.md,
    },
  });

export default FileCard;
