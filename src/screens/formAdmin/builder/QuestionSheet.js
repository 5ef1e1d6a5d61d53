import {useWatch} from 'react-hook-form';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/inputs/ChipGroup';
import Field from '../../../components/inputs/Field';
import FormField from '../../../components/inputs/FormField';
import FormSwitchRow from '../../../components/inputs/FormSwitchRow';
import FormTextField from '../../../components/inputs/FormTextField';
import ListSection from '../../../components/lists/ListSection';
import Sheet from '../../../components/modals/Sheet';
import {DEFAULT_MAX_LENGTH} from '../../../forms/answerValidation';
import {useActionAfterClose} from '../../../hooks/useActionAfterClose';
import {formatNumber} from '../../../utils/text';
import ConditionField from './ConditionField';
import {MAX_HELP_TEXT_LENGTH, MAX_LABEL_LENGTH} from './fieldRules';
import {FIELD_TYPES, hasMaxLength, hasOptions} from './fieldTypes';
import OptionListField from './OptionListField';
import {useQuestionForm} from './useQuestionForm';

const TYPE_HELP = {
  checkbox: 'If it is required, people must check it to submit.',
  signature:
    'For a second signer, such as a witness. For the member’s own, turn on Signature required.',
};

/** Edits one field. Closing it keeps what was typed, finished or not. */
const QuestionSheet = ({
  isVisible,
  field,
  earlierFields,
  onChange,
  onRemove,
  onClose,
}) => {
  const {form, reportChanges} = useQuestionForm({
    field,
    earlierFields,
    isActive: isVisible,
    onChange,
  });
  const {control} = form;
  const type = useWatch({control, name: 'type'});

  const handleClose = () => {
    reportChanges();
    onClose();
  };
  const {closeWithAction, runPendingAction} = useActionAfterClose(handleClose);

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      title={`Question ${earlierFields.length + 1}`}
      onClose={handleClose}
      onClosed={runPendingAction}
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && (
            <AppText variant="label" color="danger" align="center">
              Something above isn’t finished
            </AppText>
          )}
          <Button label="Done" onPress={form.handleSubmit(handleClose)} />
        </>
      }>
      <FormTextField
        control={control}
        name="label"
        label="Question"
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={!field.label}
        isRequired
      />
      <Field label="Kind of answer" help={TYPE_HELP[type]}>
        <FormField
          component={ChipGroup}
          control={control}
          name="type"
          label="Kind of answer"
          options={FIELD_TYPES}
          rules={{deps: ['options', 'maxLength']}}
        />
      </Field>
      {hasOptions(type) && (
        <FormField
          component={OptionListField}
          control={control}
          name="options"
        />
      )}
      <FormTextField
        control={control}
        name="helpText"
        label="Help text"
        help="Shown under the question"
        maxLength={MAX_HELP_TEXT_LENGTH}
      />
      {hasMaxLength(type) && (
        <FormTextField
          control={control}
          name="maxLength"
          label="Character limit"
          help={`${formatNumber(DEFAULT_MAX_LENGTH)} if you leave this empty`}
          inputMode="numeric"
        />
      )}
      <ListSection>
        <FormSwitchRow
          control={control}
          name="required"
          title="Required"
          subtitle="People must answer before they submit"
        />
      </ListSection>
      <FormField
        component={ConditionField}
        control={control}
        name="showIf"
        earlierFields={earlierFields}
      />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Remove question"
        onPress={() => closeWithAction(onRemove)}
      />
    </Sheet>
  );
};

export default QuestionSheet;
