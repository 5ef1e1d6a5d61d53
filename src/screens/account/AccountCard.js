import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {useStyles} from '../../context/ThemeContext';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {useSession} from '../../hooks/useSession';

/** Shows who is signed in, which on a shared phone may be someone else. */
const AccountCard = () => {
  const styles = useStyles(createStyles);
  const {user, isSignedIn, isAdmin} = useSession();
  const requireSignIn = useRequireSignIn();

  return (
    <Card style={styles.card}>
      <View accessible style={styles.identity}>
        <Avatar name={user?.displayName} size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle">
            {isSignedIn
              ? user.displayName || 'Signed in'
              : 'You’re not signed in'}
          </AppText>
          <AppText variant="secondary">
            {isSignedIn
              ? user.email
              : 'Sign in to see posts for members, send forms and get help.'}
          </AppText>
          {isAdmin && (
            <View style={styles.role}>
              <Badge
                label="Admin account"
                icon="shield-account-outline"
                tone="purple"
              />
            </View>
          )}
        </View>
      </View>
      {!isSignedIn && (
        <Button label="Sign in" onPress={() => requireSignIn()} />
      )}
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {gap: theme.spacing.md},
    identity: {
      flexDirection: theme.isLargeText ? 'column' : 'row',
      gap: theme.spacing.md,
    },
    role: {flexDirection: 'row', marginTop: theme.spacing.xs},
    text: {flexShrink: 1, justifyContent: 'center'},
  });

export default AccountCard;
