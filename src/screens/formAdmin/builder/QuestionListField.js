import {useState} from 'react';
import uuid from 'react-native-uuid';
import Button from '../../../components/Button';
import Field from '../../../components/inputs/Field';
import ListSection from '../../../components/lists/ListSection';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {formatCount} from '../../../utils/text';
import {listDependentFields} from './conditions';
import {moveField, removeField, upsertField} from './fieldList';
import {MAX_FIELD_COUNT} from './fieldRules';
import QuestionRow from './QuestionRow';
import QuestionSheet from './QuestionSheet';
import {createBlankField, isBlankField} from './questionValues';

const describeRemoval = ({fields, field}) => {
  const dependentCount = listDependentFields(fields, field.key).length;
  const message =
    'Its wording and options will be lost. Answers already sent are kept.';
  return dependentCount === 0
    ? message
    : `${message} ${formatCount(dependentCount, 'question')} that depended on it will always be shown.`;
};

/** Adds, edits, reorders and removes the fields in `value`. */
const QuestionListField = ({value: fields, onChange, help, error}) => {
  // Edits apply to `editing.fields`, the list as it was when the sheet opened,
  // so that a half-typed option never redirects a condition.
  const [editing, setEditing] = useState(null);
  const [visibleModal, setVisibleModal] = useState(null);
  const [moveMessage, setMoveMessage] = useState(null);
  const closeModal = () => setVisibleModal(null);
  useAnnouncement(moveMessage);

  const handleEdit = index => {
    setEditing({
      id: uuid.v4(),
      fields,
      index,
      field: fields[index] ?? createBlankField(),
    });
    setVisibleModal('question');
  };

  const handleQuestionChange = (field, renamedOptions) => {
    const isUnused =
      editing.index === editing.fields.length && isBlankField(field);
    onChange(
      isUnused
        ? editing.fields
        : upsertField(editing.fields, field, renamedOptions),
    );
  };

  const handleMove = (index, offset) => {
    onChange(moveField(fields, index, offset));
    setMoveMessage(
      `${fields[index].label} is now question ${index + offset + 1}`,
    );
  };

  return (
    <Field label="Questions" help={help} error={error} isRequired>
      <ListSection>
        {fields.map((field, index) => (
          <QuestionRow
            key={field.key}
            fields={fields}
            index={index}
            onPress={() => handleEdit(index)}
            onMove={offset => handleMove(index, offset)}
          />
        ))}
      </ListSection>
      <Button
        variant="secondary"
        icon="plus"
        label="Add question"
        disabled={fields.length >= MAX_FIELD_COUNT}
        onPress={() => handleEdit(fields.length)}
      />
      {editing && (
        <>
          <QuestionSheet
            key={editing.id}
            isVisible={visibleModal === 'question'}
            field={editing.field}
            earlierFields={editing.fields.slice(0, editing.index)}
            onChange={handleQuestionChange}
            onRemove={() => setVisibleModal('removal')}
            onClose={closeModal}
          />
          <ConfirmDialog
            isVisible={visibleModal === 'removal'}
            title={`Remove question ${editing.index + 1}?`}
            message={describeRemoval(editing)}
            confirmLabel="Remove"
            isDestructive
            onConfirm={() => onChange(removeField(fields, editing.field.key))}
            onClose={closeModal}
          />
        </>
      )}
    </Field>
  );
};

export default QuestionListField;
