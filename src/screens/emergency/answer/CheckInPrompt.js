import {View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {useTheme} from '../../../context/ThemeContext';
import {getPersonName} from '../../../utils/people';
import AnswerButtons from './AnswerButtons';

/** Names the account that answers, because phones are shared. A visitor has no `user`. */
const CheckInPrompt = ({user, onAnswer}) => {
  const {spacing} = useTheme();

  return (
    <Card style={{gap: spacing.md}}>
      <View>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          Are you safe?
        </AppText>
        <AppText variant="secondary">
          {user
            ? `Answering as ${getPersonName(user)}`
            : 'Let the band office know.'}
        </AppText>
      </View>
      <AnswerButtons onAnswer={onAnswer} />
    </Card>
  );
};

export default CheckInPrompt;
