import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import {useStyles} from '../../../context/ThemeContext';
import {formatLongDate} from '../../../utils/dates';
import {listUserBadges} from './userStatus';

const MEMBER_BADGE = {label: 'Member', icon: 'account-check', tone: 'info'};

const UserCard = ({user}) => {
  const styles = useStyles(createStyles);
  const statusBadges = listUserBadges(user);
  const badges = statusBadges.length > 0 ? statusBadges : [MEMBER_BADGE];

  return (
    <Card style={styles.card}>
      <View style={styles.avatar}>
        <Avatar name={user.displayName} tone={badges[0].tone} size={64} />
      </View>
      <View>
        <AppText
          role="heading"
          aria-level={2}
          variant="pageTitle"
          align="center">
          {user.displayName || 'No name yet'}
        </AppText>
        <AppText selectable variant="secondary" align="center">
          {user.email}
        </AppText>
      </View>
      <Divider />
      <View style={styles.details}>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
        <AppText variant="caption">
          Joined {formatLongDate(user.createdAt)}
        </AppText>
      </View>
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {gap: theme.spacing.md},
    avatar: {alignItems: 'center'},
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing.sm,
    },
  });

export default UserCard;
