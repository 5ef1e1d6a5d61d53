import Button from '../../components/Button';
import FloatingButton from '../../components/FloatingButton';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Sheet from '../../components/modals/Sheet';
import Screen from '../../components/Screen';
import Toolbar from '../../components/Toolbar';
import {useCreateGroup} from '../../hooks/useGroups';
import {useSheetForm} from '../../hooks/useSheetForm';
import GroupFields from './groups/GroupFields';
import GroupList from './groups/GroupList';
import UserList from './users/UserList';

const TAB_OPTIONS = [
  {value: 'people', label: 'People'},
  {value: 'groups', label: 'Groups'},
];

const UserListScreen = ({navigation, route}) => {
  const tab = route.params?.tab === 'groups' ? 'groups' : 'people';
  const filter = route.params?.filter;
  const createGroup = useCreateGroup();
  const {form, sheetProps, openSheet} = useSheetForm({
    defaultValues: {name: '', description: ''},
    onSave: values => createGroup.mutateAsync(values).then(() => form.reset()),
    saveLabel: 'Create group',
    successMessage: 'Group created',
  });
  const isPeopleTab = tab === 'people';

  return (
    <Screen
      title="Users & groups"
      actions={
        <Button
          variant="text"
          label="Import"
          accessibilityHint="Adds people from a spreadsheet"
          onPress={() => navigation.navigate('RosterImport')}
        />
      }
      floatingButton={
        isPeopleTab ? (
          <FloatingButton
            label="Add a person"
            onPress={() => navigation.navigate('AddUser')}
          />
        ) : (
          <FloatingButton label="New group" onPress={openSheet} />
        )
      }>
      <Toolbar>
        <SegmentedControl
          label="People or groups"
          options={TAB_OPTIONS}
          value={tab}
          onChange={value => navigation.setParams({tab: value})}
        />
      </Toolbar>
      {isPeopleTab ? (
        <UserList key={filter} initialFilter={filter} />
      ) : (
        <GroupList onCreateGroup={openSheet} />
      )}
      <Sheet title="New group" {...sheetProps}>
        <GroupFields control={form.control} />
      </Sheet>
    </Screen>
  );
};

export default UserListScreen;
