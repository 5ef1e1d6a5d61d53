import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {verticalScale} from 'react-native-size-matters';
import AppText from '../../../components/AppText';
import Logo from '../../../components/Logo';
import SignInBackground from '../../../components/SignInBackground';
import {useStyles} from '../../../context/ThemeContext';
import {useCommunity} from '../../../hooks/useCommunity';

const LOGO_SIZE = Math.round(verticalScale(56));
// Only this top part of the picture is dark enough behind white text, so a
// short hero crops the picture instead of shrinking it.
const CLEAR_SKY_FRACTION = 0.36;

const SignInHero = () => {
  const styles = useStyles(createStyles);
  const {data: community} = useCommunity();
  const [brandHeight, setBrandHeight] = useState(0);

  return (
    <View style={styles.hero}>
      <SignInBackground style={{minHeight: brandHeight / CLEAR_SKY_FRACTION}} />
      <View
        onLayout={event => setBrandHeight(event.nativeEvent.layout.height)}
        style={styles.brand}>
        <View style={styles.logoRing}>
          <Logo size={LOGO_SIZE} />
        </View>
        <AppText
          variant="pageTitle"
          color="onPrimary"
          allowFontScaling={false}
          style={styles.wordmark}>
          Riverpost
        </AppText>
        {Boolean(community?.name) && (
          <AppText
            variant="headerTitle"
            color="onPrimary"
            align="center"
            style={styles.communityName}>
            {community.name}
          </AppText>
        )}
      </View>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    hero: {
      flexGrow: 1,
      overflow: 'hidden',
      paddingBottom: theme.radius.sheet + theme.spacing.lg,
    },
    brand: {
      alignItems: 'center',
      paddingHorizontal: theme.spacing.lg,
      paddingTop: verticalScale(24),
    },
    logoRing: {
      marginBottom: theme.spacing.xs,
      padding: 3,
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.onPrimary,
    },
    wordmark: {fontSize: 30, lineHeight: 38},
    communityName: {fontWeight: '400'},
  });

export default SignInHero;
