import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import IconButton from '../../components/IconButton';
import Field from '../../components/inputs/Field';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import Notice from '../../components/Notice';
import {useAdminForm} from '../../hooks/useAdminForms';
import {useGroups} from '../../hooks/useGroups';
import {formatAudience} from '../../utils/audience';
import FormPickerSheet from './FormPickerSheet';

/** Reports whether everyone who sees the post is certain to be in the form's audience. */
const includesPostAudience = (form, post) => {
  if (form.audience === 'groups') {
    return (
      post.audience === 'groups' &&
      post.groupIds.every(groupId => form.groupIds.includes(groupId))
    );
  }
  return form.audience === 'public' || post.audience !== 'public';
};

const getWarning = (form, post, groups) => {
  if (!form.open) {
    return 'This form is closed, so nobody can fill it in.';
  }
  return includesPostAudience(form, post)
    ? null
    : `Some people who see this post can’t open the form. It is for: ${formatAudience(form, groups)}.`;
};

/** Edits the formId of a post in Compose. */
const LinkedFormField = ({control}) => {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {field, fieldState} = useController({control, name: 'formId'});
  const [audience, groupIds] = useWatch({
    control,
    name: ['audience', 'groupIds'],
  });
  const {data: form} = useAdminForm(field.value);
  const {data: groups} = useGroups();
  const warning = form && getWarning(form, {audience, groupIds}, groups);

  return (
    <Field error={fieldState.error?.message}>
      <ListSection>
        <ListRow
          title={field.value ? (form?.title ?? 'Linked form') : 'Link a form'}
          subtitle="Adds an “Open form” button to the post"
          icon="clipboard-text-outline"
          tone="warning"
          onPress={() => setIsPickerVisible(true)}
          action={
            field.value && (
              <IconButton
                icon="close"
                label="Remove linked form"
                color="textSecondary"
                onPress={() => field.onChange(null)}
              />
            )
          }
        />
      </ListSection>
      {warning && <Notice tone="warning" message={warning} />}
      <FormPickerSheet
        isVisible={isPickerVisible}
        title="Link a form"
        emptyMessage="Build one first in Admin, under Form builder."
        onSelect={selectedForm => field.onChange(selectedForm.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </Field>
  );
};

export default LinkedFormField;
