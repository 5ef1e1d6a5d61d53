import {useState} from 'react';
import Button from '../Button';
import FileSourceSheet from '../files/FileSourceSheet';

/** Opens a FileSourceSheet, which receives the other props. */
const AddFileButton = ({
  icon,
  label,
  accessibilityLabel = label,
  onOpen,
  ...sheetProps
}) => {
  const [isChoosing, setIsChoosing] = useState(false);

  const handlePress = () => {
    onOpen?.();
    setIsChoosing(true);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        label={label}
        aria-label={accessibilityLabel}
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
