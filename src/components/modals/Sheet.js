import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../context/ThemeContext';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ScreenScrollView from '../ScreenScrollView';
import AppModal from './AppModal';

const Sheet = ({
  isVisible,
  title,
  onClose,
  onClosed,
  footer,
  isScrollable = true,
  isFullHeight = false,
  children,
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <AppModal
      position="bottom"
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          {
            paddingBottom: insets.bottom,
            marginLeft: insets.left,
            marginRight: insets.right,
          },
        ]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="pageTitle"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={() => onClose()} />
        </View>
        {isScrollable ? (
          <ScreenScrollView contentStyle={styles.scrollContent}>
            {children}
          </ScreenScrollView>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AppModal>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      marginTop: theme.spacing.lg,
      borderTopLeftRadius: theme.radius.sheet,
      borderTopRightRadius: theme.radius.sheet,
      backgroundColor: theme.colors.surface,
    },
    fullHeight: {flexGrow: 1},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: theme.spacing.xs,
      paddingTop: theme.spacing.md,
      paddingLeft: theme.spacing.lg,
    },
    title: {flex: 1},
    scrollContent: {paddingTop: theme.spacing.xs},
    content: {
      flexGrow: 1,
      flexShrink: 1,
      gap: theme.spacing.md,
      padding: theme.spacing.lg,
      paddingTop: theme.spacing.xs,
    },
    footer: {
      gap: theme.spacing.sm,
      padding: theme.spacing.lg,
      paddingTop: theme.spacing.md,
      borderTopWidth: 1,
      borderColor: theme.colors.border,
    },
  });

export default Sheet;
