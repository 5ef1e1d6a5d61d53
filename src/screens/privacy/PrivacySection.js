import {getErrorMessage} from '../../api/errorMessages';
import {OWN_EXPORT_REQUEST} from '../../api/privacy';
import Button from '../../components/Button';
import ConfirmedRow from '../../components/lists/ConfirmedRow';
import ListSection from '../../components/lists/ListSection';
import Notice from '../../components/Notice';
import {useToast} from '../../context/ToastContext';
import {useSetDeletionRequested} from '../../hooks/usePrivacy';
import {formatLongDate} from '../../utils/dates';
import DownloadDataRow from './DownloadDataRow';

/** The part of Settings in which `user` downloads their data or asks for its deletion. */
const PrivacySection = ({user}) => {
  const showToast = useToast();
  const setDeletionRequested = useSetDeletionRequested();
  const {deletionRequestedAt} = user;

  const handleWithdraw = () =>
    setDeletionRequested.mutate(false, {
      onSuccess: () => showToast('Your request is withdrawn'),
      onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
    });

  return (
    <>
      <ListSection title="Your data">
        <DownloadDataRow
          person={user}
          request={OWN_EXPORT_REQUEST}
          title="Download my data"
          subtitle="A copy of your forms, tickets and files"
        />
        {!deletionRequestedAt && (
          <ConfirmedRow
            isDestructive
            row={{
              title: 'Delete my data',
              subtitle: 'Ask the band office to delete your account',
              icon: 'delete-outline',
              tone: 'danger',
            }}
            title="Ask to delete your data?"
            message="The band office will delete your account, forms, signed documents, tickets and files for good. Download a copy first if you want to keep them."
            confirmLabel="Send request"
            successMessage="Request sent to the band office"
            onConfirm={() => setDeletionRequested.mutateAsync(true)}
          />
        )}
      </ListSection>
      {Boolean(deletionRequestedAt) && (
        <>
          <Notice
            tone="warning"
            title="Deletion requested"
            message={`You asked on ${formatLongDate(deletionRequestedAt)}. You can change your mind until the band office deletes your account.`}
          />
          <Button
            variant="secondary"
            label="Keep my account"
            isLoading={setDeletionRequested.isPending}
            onPress={handleWithdraw}
          />
        </>
      )}
    </>
  );
};

export default PrivacySection;
