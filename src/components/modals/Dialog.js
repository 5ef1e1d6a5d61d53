import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {getCardStyle} from '../../theme/commonStyles';
import AppText from '../AppText';
import ScreenScrollView from '../ScreenScrollView';
import AppModal from './AppModal';

const Dialog = ({isVisible, title, message, onClose, onClosed, children}) => {
  const {spacing} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <AppModal
      position="center"
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}>
      <View style={[styles.dialog, {marginBottom: insets.bottom + spacing.lg}]}>
        <ScreenScrollView
          alwaysBounceVertical={false}
          contentStyle={styles.content}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="textSecondary">{message}</AppText>
          )}
          {children}
        </ScreenScrollView>
      </View>
    </AppModal>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    dialog: {
      ...getCardStyle(theme),
      flexShrink: 1,
      width: '90%',
      maxWidth: 420,
      marginTop: theme.spacing.lg,
      padding: theme.spacing.xs,
      borderRadius: theme.radius.sheet,
    },
    content: {gap: theme.spacing.lg, paddingTop: theme.spacing.lg},
  });

export default Dialog;
