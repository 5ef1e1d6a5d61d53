import {useNavigation} from '@react-navigation/native';
import Badge from '../../../components/Badge';
import PersonRow from '../../../components/people/PersonRow';
import {listUserBadges} from './userStatus';

/** A PersonRow that shows the status of `user` and opens their account. */
const AccountRow = ({user, ...rowProps}) => {
  const navigation = useNavigation();
  const [badge] = listUserBadges(user);

  return (
    <PersonRow
      person={user}
      tone={badge?.tone}
      trailing={badge && <Badge {...badge} />}
      onPress={() => navigation.push('UserDetail', {userId: user.id})}
      {...rowProps}
    />
  );
};

export default AccountRow;
