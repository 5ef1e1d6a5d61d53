import Icon from '../Icon';
import PersonRow from './PersonRow';

/** A row that adds `person` to `selection`, or removes them from it. */
const PersonCheckbox = ({person, selection, onChange, ...rowProps}) => {
  const {id, displayName, email} = person;
  const isSelected = selection.some(selected => selected.id === id);

  const handlePress = () =>
    onChange(
      isSelected
        ? selection.filter(selected => selected.id !== id)
        : [...selection, {id, displayName, email}],
    );

  return (
    <PersonRow
      role="checkbox"
      aria-checked={isSelected}
      person={person}
      hasChevron={false}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'link' : 'textSecondary'}
        />
      }
      onPress={handlePress}
      {...rowProps}
    />
  );
};

export default PersonCheckbox;
