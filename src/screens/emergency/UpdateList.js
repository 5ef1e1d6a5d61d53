import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListSection from '../../components/lists/ListSection';
import {useStyles} from '../../context/ThemeContext';
import {formatDateTime, formatDayAndTime} from '../../utils/dates';
import {UPDATE_KINDS} from './updateKinds';

const UpdateList = ({updates}) => {
  const styles = useStyles(createStyles);

  const renderUpdate = update => {
    const {label, icon, tone} = UPDATE_KINDS[update.kind];
    return (
      <View key={update.id} style={styles.update}>
        <View style={styles.metaRow}>
          <Badge label={label} icon={icon} tone={tone} />
          <AppText variant="caption">
            Posted {formatDayAndTime(update.createdAt)}
          </AppText>
        </View>
        {update.expiresAt && (
          <AppText variant="bodyStrong">
            Until {formatDateTime(update.expiresAt)}
          </AppText>
        )}
        {update.text !== '' && <AppText selectable>{update.text}</AppText>}
      </View>
    );
  };

  return (
    <ListSection title="Updates, newest first">
      {updates.map(renderUpdate)}
    </ListSection>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    update: {gap: theme.spacing.sm, padding: theme.spacing.lg},
    metaRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: theme.spacing.sm,
    },
  });

export default UpdateList;
