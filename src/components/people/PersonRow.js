import {getPersonName} from '../../utils/people';
import Avatar from '../Avatar';
import ListRow from '../ListRow';

/** A ListRow with the initials, name and email address of `person`. */
const PersonRow = ({person, tone, ...rowProps}) => (
  <ListRow
    leading={<Avatar name={person.displayName} tone={tone} />}
    title={getPersonName(person)}
    subtitle={person.displayName ? person.email : 'No name yet'}
    {...rowProps}
  />
);

export default PersonRow;
