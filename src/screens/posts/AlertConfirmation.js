import {useWatch} from 'react-hook-form';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useRecipientCount} from '../../hooks/useAdminItems';
import {useGroups} from '../../hooks/useGroups';
import {formatAudience} from '../../utils/audience';
import {formatDateTime} from '../../utils/dates';
import {formatPeopleCount} from '../../utils/people';
import {getNotifyFieldName} from './postValues';

const AUDIENCE_PHRASES = {public: 'the public', members: 'all members'};

const formatRecipients = (selection, groups, recipientCount) => {
  const name =
    AUDIENCE_PHRASES[selection.audience] ?? formatAudience(selection, groups);
  if (recipientCount === undefined) {
    return name;
  }
  const visitors = selection.audience === 'public' ? ', plus visitors' : '';
  return `${name} (${formatPeopleCount(recipientCount)}${visitors})`;
};

const AlertConfirmation = ({control, item, ...dialogProps}) => {
  const [audience, groupIds, status, publishAt, shouldNotify] = useWatch({
    control,
    name: [
      'audience',
      'groupIds',
      'status',
      'publishAt',
      getNotifyFieldName(item),
    ],
  });
  const {data: groups} = useGroups();
  const {data: recipientCount} = useRecipientCount({audience, groupIds});
  const isScheduled = status === 'scheduled';

  const recipients = formatRecipients(
    {audience, groupIds},
    groups,
    recipientCount,
  );
  const time = isScheduled ? `on ${formatDateTime(publishAt)}` : 'right away.';
  const delivery = shouldNotify
    ? 'They get a notification and an email, even if they turned topics off.'
    : 'Notify is off, so they only see it when they open the app.';

  return (
    <ConfirmDialog
      {...dialogProps}
      title={`${isScheduled ? 'Schedule' : 'Send'} this emergency alert?`}
      message={`It goes to ${recipients} ${time} ${delivery}`}
      confirmLabel={isScheduled ? 'Schedule alert' : 'Send now'}
      isDestructive
    />
  );
};

export default AlertConfirmation;
