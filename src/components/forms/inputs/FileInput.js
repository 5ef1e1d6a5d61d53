import {useState} from 'react';
import {useToast} from '../../../context/ToastContext';
import Field from '../../inputs/Field';
import AddFileButton from '../AddFileButton';
import DraftAttachment from '../DraftAttachment';
import RemoveAnswerDialog from './RemoveAnswerDialog';

const FileInput = ({
  field,
  fieldProps,
  value,
  onChange,
  onEditStart,
  storeFile,
}) => {
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);

  const handlePick = async pickedFile => {
    try {
      onChange({localFile: await storeFile(pickedFile)});
    } catch {
      showToast(
        'This file couldn’t be saved. Check that this phone has free space.',
        {tone: 'danger'},
      );
    }
  };

  return (
    <>
      <Field {...fieldProps}>
        {value ? (
          <DraftAttachment
            attachment={value}
            onRemove={() => setIsRemoving(true)}
          />
        ) : (
          <AddFileButton
            icon="paperclip"
            label="Add a photo or file"
            accessibilityLabel={`Add a photo or file: ${field.label}`}
            onOpen={onEditStart}
            onPick={handlePick}
          />
        )}
      </Field>
      <RemoveAnswerDialog
        isVisible={isRemoving}
        subject="attachment"
        message="If it’s a photo you took for this form, there is no other copy."
        onConfirm={() => onChange(null)}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
};

export default FileInput;
