import {useSheetForm} from '../../hooks/useSheetForm';
import FormTextField from '../inputs/FormTextField';
import ListRow from '../lists/ListRow';
import Sheet from '../modals/Sheet';

/** Shows one profile field, and edits it in a sheet that calls `onSave({[name]: text})`. */
const ProfileFieldRow = ({
  name,
  label,
  icon,
  action,
  sheetTitle,
  savedValue,
  emptyText = 'Not added',
  onSave,
  ...fieldProps
}) => {
  const {form, sheetProps, handleSave, openSheet} = useSheetForm({
    values: {[name]: savedValue},
    onSave: values => onSave({[name]: values[name].trim()}),
    successMessage: `${label} saved`,
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={savedValue || emptyText}
        action={action}
        onPress={openSheet}
      />
      <Sheet title={sheetTitle} {...sheetProps}>
        <FormTextField
          control={form.control}
          name={name}
          label={label}
          returnKeyType="done"
          onSubmitEditing={handleSave}
          {...fieldProps}
        />
      </Sheet>
    </>
  );
};

export default ProfileFieldRow;
