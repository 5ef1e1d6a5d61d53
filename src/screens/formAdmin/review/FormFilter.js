import {useState} from 'react';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import ListSection from '../../../components/ListSection';
import FormPickerSheet from '../FormPickerSheet';

/** `form` is undefined while the form with `formId` loads. */
const FormFilter = ({formId, form, onChange}) => {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = formId ? (form?.title ?? 'One form') : 'All forms';

  return (
    <>
      <ListSection>
        <ListRow
          aria-label={`Filter by form: ${title}`}
          title={title}
          leading={<Icon name="filter-variant" color="link" />}
          onPress={() => setIsPickerVisible(true)}
          action={
            formId && (
              <IconButton
                icon="close"
                label="Show all forms"
                color="textSecondary"
                onPress={() => onChange(undefined)}
              />
            )
          }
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
