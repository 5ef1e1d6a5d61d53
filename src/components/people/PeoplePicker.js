import {useState} from 'react';
import {Keyboard} from 'react-native';
import {getPersonName} from '../../utils/people';
import {formatNumber} from '../../utils/text';
import Button from '../Button';
import IconButton from '../IconButton';
import Field from '../inputs/Field';
import ListRow from '../lists/ListRow';
import ListSection from '../lists/ListSection';
import PeopleSheet from './PeopleSheet';
import PersonCheckbox from './PersonCheckbox';
import PersonRow from './PersonRow';

/**
 * Chooses among the accounts that are not suspended, and that have `role` if
 * it is given. value and onChange use [{id, displayName, email}]. label is a
 * plural noun, such as "Reviewers".
 */
const PeoplePicker = ({
  label,
  value,
  onChange,
  role,
  excludedUserId,
  emptyState,
  ...fieldProps
}) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const prompt = `Choose ${label.toLowerCase()}`;

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };

  const handleClose = () => setIsSheetVisible(false);

  const renderSelectedPerson = person => (
    <PersonRow
      key={person.id}
      person={person}
      action={
        <IconButton
          icon="close"
          label={`Remove ${getPersonName(person)}`}
          color="textSecondary"
          onPress={() => onChange(value.filter(({id}) => id !== person.id))}
        />
      }
    />
  );

  return (
    <Field label={label} {...fieldProps}>
      <ListSection>
        {value.map(renderSelectedPerson)}
        <ListRow icon="account-plus" title={prompt} onPress={handleOpen} />
      </ListSection>
      <PeopleSheet
        isVisible={isSheetVisible}
        title={prompt}
        filter={{role, status: 'active'}}
        excludedUserId={excludedUserId}
        emptyState={emptyState}
        renderPerson={person => (
          <PersonCheckbox
            person={person}
            // The display name of an unapproved account is unverified.
            note={person.isApprovalPending && 'Waiting for approval'}
            selection={value}
            onChange={onChange}
          />
        )}
        footer={
          <Button
            label={
              value.length > 0
                ? `Done (${formatNumber(value.length)} chosen)`
                : 'Done'
            }
            onPress={handleClose}
          />
        }
        onClose={handleClose}
      />
    </Field>
  );
};

export default PeoplePicker;
