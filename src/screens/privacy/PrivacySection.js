import {useState} from 'react';
import {getErrorMessage} from '../../api/errorMessages';
import {OWN_EXPORT_REQUEST} from '../../api/privacy';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import ListSection from '../../components/ListSection';
import Notice from '../../components/Notice';
import {useToast} from '../../context/ToastContext';
import {useSetDeletionRequested} from '../../hooks/usePrivacy';
import {formatLongDate} from '../../utils/dates';
import DownloadDataRow from './DownloadDataRow';

/** The part of Settings in which user downloads their data or asks for its deletion. */
const PrivacySection = ({user}) => {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending} = useSetDeletionRequested();
  const {deletionRequestedAt} = user;

  const setRequested = (isRequested, confirmation) =>
    mutate(isRequested, {
      onSuccess: () => showToast(confirmation),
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
          <ListRow
            icon="delete-outline"
            tone="danger"
            title="Delete my data"
            subtitle={
              isPending
                ? 'Sending your request…'
                : 'Ask the band office to delete your account'
            }
            disabled={isPending}
            onPress={() => setIsConfirming(true)}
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
            isLoading={isPending}
            onPress={() => setRequested(false, 'Your request is withdrawn')}
          />
        </>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title="Ask to delete your data?"
        message="The band office will delete your account, forms, signed documents, tickets and files for good. Download a copy first if you want to keep them."
        confirmLabel="Send request"
        isDestructive
        onConfirm={() => setRequested(true, 'Request sent to the band office')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default PrivacySection;
