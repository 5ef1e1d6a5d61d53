import {useNavigation} from '@react-navigation/native';
import Badge from '../../../components/Badge';
import IconButton from '../../../components/IconButton';
import PersonRow from '../../../components/people/PersonRow';
import {usePhoneCall} from '../../../hooks/usePhoneCall';
import {getPersonName} from '../../../utils/people';
import {formatResponseDate, getRequestBadge} from '../requestStatus';

/** Opens the recipient's response or, while there is none, offers to call them. */
const RecipientRow = ({request, today}) => {
  const navigation = useNavigation();
  const callNumber = usePhoneCall();
  const {recipient} = request;
  const badge = getRequestBadge(request, today);
  const rowProps = {
    person: recipient,
    tone: badge.tone,
    trailing: <Badge {...badge} />,
  };

  if (request.respondedAt) {
    return (
      <PersonRow
        {...rowProps}
        subtitle={formatResponseDate(request)}
        onPress={() =>
          navigation.navigate('DocumentResponseReview', {requestId: request.id})
        }
      />
    );
  }
  return (
    <PersonRow
      {...rowProps}
      subtitle={request.isOpen ? 'No answer yet' : 'Has a corrected version'}
      action={
        request.isOpen &&
        Boolean(recipient.phone) && (
          <IconButton
            icon="phone"
            tone="info"
            label={`Call ${getPersonName(recipient)}`}
            onPress={() => callNumber(recipient.phone)}
          />
        )
      }
    />
  );
};

export default RecipientRow;
