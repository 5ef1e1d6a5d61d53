import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import EmptyState from '../states/EmptyState';

const getContent = ({status, subject, sentMessage}) =>
  ({
    queued: {
      icon: 'cloud-upload-outline',
      tone: 'teal',
      title: 'Will send when online',
      message: `Your ${subject} is saved on this phone. It will send by itself when Riverpost is open and has a connection.`,
    },
    sending: {
      icon: 'send-clock-outline',
      title: `Sending your ${subject}…`,
      message:
        'On a slow connection this can take a while. You can keep using Riverpost.',
    },
    sent: {
      icon: 'check-bold',
      tone: 'success',
      title: `Your ${subject} was sent`,
      message: sentMessage,
    },
  })[status];

/**
 * Shows and announces `status`, which is 'queued', 'sending' or 'sent'.
 * `subject` is the user's word for the record, such as "form".
 */
const SendStatus = ({status, subject, sentMessage}) => {
  const content = getContent({status, subject, sentMessage});
  useAnnouncement(content.title);

  return (
    // The wrapper keeps EmptyState from filling the screen.
    <View>
      <EmptyState {...content} />
    </View>
  );
};

export default SendStatus;
