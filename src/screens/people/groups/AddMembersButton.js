import {useController} from 'react-hook-form';
import FloatingButton from '../../../components/FloatingButton';
import Icon from '../../../components/Icon';
import Field from '../../../components/inputs/Field';
import PeopleSheet from '../../../components/people/PeopleSheet';
import PersonCheckbox from '../../../components/people/PersonCheckbox';
import PersonRow from '../../../components/people/PersonRow';
import {useAddGroupMembers} from '../../../hooks/useGroups';
import {useSheetForm} from '../../../hooks/useSheetForm';
import {formatPeopleCount} from '../../../utils/people';

const MAX_NEW_MEMBER_COUNT = 200;

const PEOPLE_RULES = {
  required: 'Choose at least one person',
  validate: people =>
    people.length <= MAX_NEW_MEMBER_COUNT ||
    `Add up to ${MAX_NEW_MEMBER_COUNT} people at a time`,
};

const AddMembersButton = ({group}) => {
  const addMembers = useAddGroupMembers();

  const saveMembers = async ({people}) => {
    const userIds = people.map(person => person.id);
    await addMembers.mutateAsync({groupId: group.id, userIds});
    form.reset();
  };
  const {form, sheetProps, openSheet} = useSheetForm({
    defaultValues: {people: []},
    onSave: saveMembers,
    saveLabel: 'Add to group',
    successMessage: `Added to ${group.name}`,
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'people',
    rules: PEOPLE_RULES,
  });

  const renderPerson = person =>
    person.groupIds.includes(group.id) ? (
      <PersonRow
        person={person}
        subtitle="Already in this group"
        leading={<Icon name="check" color="success" />}
      />
    ) : (
      <PersonCheckbox
        person={person}
        note={person.isApprovalPending && 'Adding also approves them'}
        selection={field.value}
        onChange={field.onChange}
      />
    );

  return (
    <>
      <FloatingButton label="Add people" onPress={openSheet} />
      <PeopleSheet
        {...sheetProps}
        title="Add people"
        filter={{status: 'active'}}
        renderPerson={renderPerson}
        footer={
          <>
            <Field
              help={`${formatPeopleCount(field.value.length)} chosen`}
              error={fieldState.error?.message}
            />
            {sheetProps.footer}
          </>
        }
      />
    </>
  );
};

export default AddMembersButton;
