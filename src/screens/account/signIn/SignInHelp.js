import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {useCommunity} from '../../../hooks/useCommunity';
import {usePhoneCall} from '../../../hooks/usePhoneCall';

/** Support tickets need an account, so this offers the office's phone number. */
const SignInHelp = () => {
  const styles = useStyles(createStyles);
  const officePhone = useCommunity().data?.officePhone;
  const callNumber = usePhoneCall();

  if (!officePhone) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Can’t sign in? Call ${officePhone}`}
      onPress={() => callNumber(officePhone)}
      style={styles.help}>
      <AppText variant="caption">Can’t sign in?</AppText>
      <AppText variant="captionStrong" color="link" align="center">
        Call {officePhone}
      </AppText>
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    help: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'center',
      columnGap: theme.spacing.xs,
      minHeight: theme.touchTarget,
    },
  });

export default SignInHelp;
