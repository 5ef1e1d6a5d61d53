import {getErrorMessage} from '../../api/errorMessages';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import QueryView from '../../components/states/QueryView';
import Skeleton from '../../components/states/Skeleton';
import {useRuntime} from '../../context/RuntimeContext';
import {useToast} from '../../context/ToastContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDeleteUser, useDeletionPreview} from '../../hooks/usePrivacy';
import {useSession} from '../../hooks/useSession';
import {hasDisplayableData} from '../../utils/queries';
import DeleteAccountButton from './DeleteAccountButton';
import DeletionPreview from './DeletionPreview';

const TITLE = 'Delete account';
const DELETED_TITLE = 'Account deleted';

const DeleteAccountScreen = ({navigation, route}) => {
  const {userId} = route.params;
  const showToast = useToast();
  const {signOut} = useRuntime();
  const isOwnAccount = useSession().user?.id === userId;
  const {mutate: deleteUser, isPending, isSuccess} = useDeleteUser();
  const query = useDeletionPreview(userId, {enabled: !isPending && !isSuccess});
  useAnnouncement(isSuccess && DELETED_TITLE);

  const handleConfirm = ({onlyIfRequested}) =>
    deleteUser(
      {userId, onlyIfRequested},
      {
        onSuccess: () => isOwnAccount && signOut(),
        onError: error => showToast(getErrorMessage(error), {tone: 'danger'}),
      },
    );

  // The deleted account's own screen closes too.
  const handleDone = () => {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'UserDetail' ? 2 : 1);
  };

  if (isSuccess) {
    return (
      <Screen
        title={TITLE}
        isScrollable
        onBack={handleDone}
        footer={<Button label="Done" onPress={handleDone} />}>
        <EmptyState
          icon="check"
          tone="success"
          title={DELETED_TITLE}
          message="Take them off your member spreadsheet too, so that the next import doesn’t add them again."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      query={query}
      footer={
        hasDisplayableData(query) && (
          <DeleteAccountButton
            preview={query.data}
            isDeleting={isPending}
            onConfirm={handleConfirm}
          />
        )
      }>
      <QueryView
        query={query}
        subject="account"
        skeleton={<Skeleton variant="rows" />}>
        {preview => (
          <DeletionPreview preview={preview} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
};

export default DeleteAccountScreen;
