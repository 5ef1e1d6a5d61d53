import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';

const ResubmitButton = ({submission: {id, formId}, variant}) => {
  const navigation = useNavigation();

  return (
    <Button
      variant={variant}
      label="Edit and resubmit"
      onPress={() =>
        navigation.navigate('FormFill', {formId, submissionId: id})
      }
    />
  );
};

export default ResubmitButton;
