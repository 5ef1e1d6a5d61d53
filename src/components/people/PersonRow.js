import {getPersonName} from '../../utils/people';
import {joinDetails} from '../../utils/text';
import Avatar from '../Avatar';
import ListRow from '../lists/ListRow';

/** A ListRow with the initials, name and email address of `person`, followed by `note`. */
const PersonRow = ({person, note, tone, ...rowProps}) => (
  <ListRow
    leading={<Avatar name={person.displayName} tone={tone} />}
    title={getPersonName(person)}
    subtitle={joinDetails(
      person.displayName ? person.email : 'No name yet',
      note,
    )}
    {...rowProps}
  />
);

export default PersonRow;
