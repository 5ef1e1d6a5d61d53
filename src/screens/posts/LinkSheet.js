import {useForm} from 'react-hook-form';
import Button from '../../components/Button';
import FormTextField from '../../components/inputs/FormTextField';
import Sheet from '../../components/modals/Sheet';
import {parseLinkUrl} from './linkUrl';

const ADDRESS_RULES = {
  validate: address =>
    parseLinkUrl(address) !== null ||
    'Enter a website, an email address or a phone number',
};

const LinkSheet = ({isVisible, selectedText, onInsert, onClose}) => {
  const {control, handleSubmit, reset, setFocus} = useForm({
    values: {address: '', label: selectedText},
  });

  const handleInsert = handleSubmit(({address, label}) => {
    onInsert({
      label: label.trim() || address.trim(),
      url: parseLinkUrl(address),
    });
    reset();
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Add a link"
      onClose={onClose}
      footer={<Button label="Add link" onPress={handleInsert} />}>
      <FormTextField
        control={control}
        name="address"
        label="Website, email or phone number"
        rules={ADDRESS_RULES}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('label')}
      />
      <FormTextField
        control={control}
        name="label"
        label="Text to show (optional)"
        help="Leave it empty to show the address."
        returnKeyType="done"
        onSubmitEditing={handleInsert}
      />
    </Sheet>
  );
};

export default LinkSheet;
