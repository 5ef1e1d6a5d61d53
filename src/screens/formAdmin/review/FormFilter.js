import {useState} from 'react';
import FilterRow from '../../../components/lists/FilterRow';
import ListSection from '../../../components/lists/ListSection';
import FormPickerSheet from '../FormPickerSheet';

/** `form` is undefined while the form with `formId` loads. */
const FormFilter = ({formId, form, onChange}) => {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = formId ? (form?.title ?? 'One form') : 'All forms';

  return (
    <>
      <ListSection>
        <FilterRow
          label="Filter by form"
          title={title}
          isActive={Boolean(formId)}
          clearLabel="Show all forms"
          onClear={() => onChange(undefined)}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListSection>
      <FormPickerSheet
        isVisible={isPickerVisible}
        title="Filter by form"
        filter={{reviewedByMe: true}}
        emptyMessage="Only the forms that you review are listed here."
        onSelect={selectedForm => onChange(selectedForm.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};

export default FormFilter;
