import {useState} from 'react';
import {Keyboard} from 'react-native';
import Button from '../../components/Button';
import FileSourceSheet from '../../components/files/FileSourceSheet';

/** Opens a FileSourceSheet, which receives the other props. */
const AddFileButton = ({icon, label, ...sheetProps}) => {
  const [isChoosing, setIsChoosing] = useState(false);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsChoosing(true);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        label={label}
        onPress={handlePress}
      />
      <FileSourceSheet
        isVisible={isChoosing}
        title={label}
        onClose={() => setIsChoosing(false)}
        {...sheetProps}
      />
    </>
  );
};

export default AddFileButton;
