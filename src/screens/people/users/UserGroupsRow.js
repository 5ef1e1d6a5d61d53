import FormField from '../../../components/inputs/FormField';
import ListRow from '../../../components/lists/ListRow';
import Sheet from '../../../components/modals/Sheet';
import Notice from '../../../components/Notice';
import {useSheetForm} from '../../../hooks/useSheetForm';
import {getPersonName} from '../../../utils/people';
import GroupsField from './GroupsField';

const UserGroupsRow = ({user, onSave}) => {
  const {form, sheetProps, openSheet} = useSheetForm({
    values: {groupIds: user.groupIds},
    onSave,
    successMessage: 'Groups saved',
  });

  // An abandoned selection would look like the saved one.
  const handleOpen = () => {
    form.reset();
    openSheet();
  };

  return (
    <>
      <ListRow
        icon="account-group-outline"
        title="Groups"
        subtitle={
          user.groups.map(group => group.name).join(', ') || 'Not in any group'
        }
        onPress={handleOpen}
      />
      <Sheet title="Groups" {...sheetProps}>
        <FormField
          component={GroupsField}
          control={form.control}
          name="groupIds"
          help={`${getPersonName(user)} sees the posts and forms of each group you choose.`}
        />
        {user.isApprovalPending && (
          <Notice message="Choosing a group also approves this account." />
        )}
      </Sheet>
    </>
  );
};

export default UserGroupsRow;
