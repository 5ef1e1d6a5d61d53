import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {getErrorMessage} from '../../api/errorMessages';
import ActionSheet from '../../components/modals/ActionSheet';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useToast} from '../../context/ToastContext';
import {
  useArchiveItem,
  useDeleteItem,
  useRestoreItem,
} from '../../hooks/useAdminItems';

/** The menu of one post in the list, and its confirmations. */
const PostActions = ({item, isVisible, onEdit, onClose}) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const archiveItem = useArchiveItem();
  const restoreItem = useRestoreItem();
  const deleteItem = useDeleteItem();
  const [visibleDialog, setVisibleDialog] = useState(null);
  const isAlert = item.isEmergency && item.status === 'published';

  const runMutation = (mutation, successMessage) =>
    mutation.mutateAsync(item.id).then(
      () => showToast(successMessage),
      error => showToast(getErrorMessage(error), {tone: 'danger'}),
    );

  const editAction = {
    label: 'Edit',
    icon: 'pencil',
    onPress: () => onEdit(item),
  };
  const manageAlertAction = {
    label: 'Manage alert',
    description: 'Update, extend or end it, and see who is safe',
    icon: 'alert',
    tone: 'danger',
    onPress: () => navigation.navigate('Emergency', {itemId: item.id}),
  };
  const deleteAction = {
    label: 'Delete',
    icon: 'delete',
    tone: 'danger',
    onPress: () => setVisibleDialog('delete'),
  };
  const actionsByStatus = {
    draft: deleteAction,
    scheduled: deleteAction,
    published: {
      label: 'Archive',
      description: 'Takes it off the feed',
      icon: 'archive',
      tone: 'warning',
      onPress: () => setVisibleDialog('archive'),
    },
    archived: {
      label: 'Restore',
      description: 'Puts it back on the feed, without a notification',
      icon: 'restore',
      tone: 'success',
      onPress: () => runMutation(restoreItem, 'Post restored'),
    },
  };

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={item.title}
        actions={[
          ...(isAlert ? [manageAlertAction] : []),
          editAction,
          actionsByStatus[item.status],
        ]}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={visibleDialog === 'archive'}
        title="Archive this post?"
        message={`“${item.title}” will leave everyone’s feed, Inbox and Liked tab. You can restore it later.`}
        confirmLabel="Archive post"
        onConfirm={() => runMutation(archiveItem, 'Post archived')}
        onClose={() => setVisibleDialog(null)}
      />
      <ConfirmDialog
        isVisible={visibleDialog === 'delete'}
        title="Delete this post?"
        message={`“${item.title}” will be deleted for every admin. This can’t be undone.`}
        confirmLabel="Delete post"
        isDestructive
        onConfirm={() => runMutation(deleteItem, 'Post deleted')}
        onClose={() => setVisibleDialog(null)}
      />
    </>
  );
};

export default PostActions;
