import {createUserExportRequest} from '../../api/privacy';
import AppText from '../../components/AppText';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import Notice from '../../components/Notice';
import PersonRow from '../../components/people/PersonRow';
import ScreenScrollView from '../../components/ScreenScrollView';
import {formatLongDate} from '../../utils/dates';
import {formatCount} from '../../utils/text';
import DownloadDataRow from './DownloadDataRow';

const RECORD_KINDS = [
  {
    key: 'submissionCount',
    icon: 'clipboard-text-outline',
    nouns: ['form or draft', 'forms and drafts'],
  },
  {
    key: 'documentRequestCount',
    icon: 'file-sign',
    nouns: ['document sent to them', 'documents sent to them'],
  },
  {key: 'ticketCount', icon: 'lifebuoy', nouns: ['support ticket']},
  {key: 'checkInCount', icon: 'alert-outline', nouns: ['emergency check-in']},
  {
    key: 'fileCount',
    icon: 'paperclip',
    nouns: ['file or signature', 'files and signatures'],
  },
  {key: 'likeCount', icon: 'heart-outline', nouns: ['like']},
  {key: 'notificationCount', icon: 'bell-outline', nouns: ['notification']},
];

const getNoticeProps = ({user, isLastAdmin}) => {
  if (isLastAdmin) {
    return {
      tone: 'warning',
      title: 'This is the only admin',
      message: 'Make someone else an admin before you delete this account.',
    };
  }
  return user.deletionRequestedAt
    ? {
        message: `They asked for this on ${formatLongDate(user.deletionRequestedAt)}.`,
      }
    : {
        tone: 'warning',
        message:
          'This person isn’t asking to be deleted. To only block them, suspend the account instead.',
      };
};

const DeletionPreview = ({preview, onRefresh}) => {
  const {user, counts} = preview;

  const renderCount = ({key, icon, nouns}) =>
    counts[key] > 0 && (
      <ListRow
        key={key}
        icon={icon}
        tone="danger"
        title={formatCount(counts[key], ...nouns)}
      />
    );

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <Notice {...getNoticeProps(preview)} />
      <ListSection>
        <PersonRow person={user} />
        <DownloadDataRow
          person={user}
          request={createUserExportRequest(user.id)}
          title="Download their data first"
          subtitle="Leaves out drafts, and forms you don’t review"
        />
      </ListSection>
      <ListSection title="What will be deleted">
        <ListRow
          icon="account-outline"
          tone="danger"
          title="Their account"
          subtitle="Name, email, phone number and groups"
        />
        {RECORD_KINDS.map(renderCount)}
      </ListSection>
      <AppText variant="secondary">
        Any posts they wrote, and their replies and decisions for other people,
        stay without their name.
      </AppText>
    </ScreenScrollView>
  );
};

export default DeletionPreview;
