import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {getProgress} from '../../forms/questions';
import {formatCount} from '../../utils/text';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

const FormProgress = ({form, control, style}) => {
  const {spacing} = useTheme();
  const {answeredCount, requiredCount} = useWatch({
    control,
    compute: values => getProgress(form, values),
  });

  if (requiredCount === 0) {
    return null;
  }
  return (
    <View style={[{gap: spacing.xs}, style]}>
      <AppText variant="caption">
        {answeredCount} of {formatCount(requiredCount, 'required answer')}
      </AppText>
      <ProgressBar
        label="Required answers"
        progress={answeredCount / requiredCount}
      />
    </View>
  );
};

export default FormProgress;
