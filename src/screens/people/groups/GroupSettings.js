import {useNavigation} from '@react-navigation/native';
import ConfirmedRow from '../../../components/lists/ConfirmedRow';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import Sheet from '../../../components/modals/Sheet';
import {useDeleteGroup, useUpdateGroup} from '../../../hooks/useGroups';
import {useSheetForm} from '../../../hooks/useSheetForm';
import GroupFields from './GroupFields';

const GroupSettings = ({group}) => {
  const navigation = useNavigation();
  const updateGroup = useUpdateGroup();
  const deleteGroup = useDeleteGroup();
  const {form, sheetProps, openSheet} = useSheetForm({
    values: {name: group.name, description: group.description ?? ''},
    onSave: values => updateGroup.mutateAsync({id: group.id, ...values}),
    successMessage: 'Group saved',
  });

  const handleDeleteGroup = async () => {
    await deleteGroup.mutateAsync(group.id);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <>
      <ListSection>
        <ListRow
          icon="pencil-outline"
          title="Name and description"
          subtitle={group.description}
          onPress={openSheet}
        />
        <ConfirmedRow
          isDestructive
          row={{title: 'Delete group', icon: 'delete-outline', tone: 'danger'}}
          title={`Delete “${group.name}”?`}
          message="The group and its list of people will be lost. Their accounts are kept."
          confirmLabel="Delete"
          successMessage="Group deleted"
          onConfirm={handleDeleteGroup}
        />
      </ListSection>
      <Sheet title="Edit group" {...sheetProps}>
        <GroupFields control={form.control} />
      </Sheet>
    </>
  );
};

export default GroupSettings;
