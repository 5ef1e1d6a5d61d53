import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useToast} from '../../../context/ToastContext';
import Button from '../../Button';
import Field from '../../Field';
import FileSourceSheet from '../../files/FileSourceSheet';
import DraftAttachment from '../DraftAttachment';

const FileInput = ({field, fieldProps, value, onChange, storeFile}) => {
  const showToast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  const handleAddPress = () => {
    Keyboard.dismiss();
    setIsChoosing(true);
  };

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
          <DraftAttachment attachment={value} onRemove={() => onChange(null)} />
        ) : (
          <Button
            variant="secondary"
            icon="paperclip"
            label="Add a photo or file"
            aria-label={`Add a photo or file: ${field.label}`}
            onPress={handleAddPress}
          />
        )}
      </Field>
      <FileSourceSheet
        isVisible={isChoosing}
        onPick={handlePick}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

export default FileInput;
