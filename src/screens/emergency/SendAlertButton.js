import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';

const SendAlertButton = () => {
  const navigation = useNavigation();

  return (
    <Button
      variant="danger"
      icon="alert"
      label="Send an emergency alert"
      onPress={() => navigation.navigate('Compose', {isEmergency: true})}
    />
  );
};

export default SendAlertButton;
