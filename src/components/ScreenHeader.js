import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import {useIsOnline} from '../hooks/useIsOnline';
import AppText from './AppText';
import IconButton from './IconButton';
import Logo from './Logo';
import OfflineBadge from './offline/OfflineBadge';

// The actions move to a second line before the title gets narrower than this.
const MIN_TITLE_WIDTH = 80;

const ScreenHeader = ({title, subtitle, isTab, actions, onBack}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const handleBackPress = () => (onBack ? onBack() : navigation.goBack());

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {isTab ? (
          <View style={styles.logo}>
            <Logo />
          </View>
        ) : (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={handleBackPress}
          />
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="headerTitle" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="headerSubtitle" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {!isOnline && <OfflineBadge isBesideActions={Boolean(actions)} />}
        {actions}
      </View>
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      padding: theme.spacing.xs,
      borderBottomWidth: 1,
      borderColor: theme.colors.border,
    },
    leading: {
      flexDirection: 'row',
      flexGrow: 1,
      flexBasis: theme.touchTarget + MIN_TITLE_WIDTH * theme.fontScale,
      alignItems: 'center',
      minHeight: 52,
    },
    logo: {paddingHorizontal: theme.spacing.md},
    titles: {
      flex: 1,
      paddingVertical: theme.spacing.xs,
      paddingRight: theme.spacing.xs,
    },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'flex-end',
      maxWidth: '100%',
    },
  });

export default ScreenHeader;
