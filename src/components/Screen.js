import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScrollPaddingContext} from '../context/ScrollPaddingContext';
import {useStyles, useTheme} from '../context/ThemeContext';
import {FLOATING_BUTTON_SIZE} from './FloatingButton';
import StaleDataNotice from './offline/StaleDataNotice';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

/** The layout of every screen: header, safe areas, keyboard and offline state. */
const Screen = ({
  title,
  subtitle,
  isTab = false,
  actions,
  onBack,
  query,
  isScrollable = false,
  scrollRef,
  contentStyle,
  floatingButton,
  footer,
  children,
}) => {
  const {spacing} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const scrollPadding = floatingButton ? FLOATING_BUTTON_SIZE + spacing.lg : 0;

  return (
    <KeyboardAvoidingView
      // Android needs the padding too: an edge-to-edge window is not resized.
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise count twice.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        isTab={isTab}
        actions={actions}
        onBack={onBack}
      />
      {query && <StaleDataNotice query={query} />}
      <View style={styles.body}>
        <ScrollPaddingContext.Provider value={scrollPadding}>
          {isScrollable ? (
            <ScreenScrollView ref={scrollRef} contentStyle={contentStyle}>
              {children}
            </ScreenScrollView>
          ) : (
            <View style={[styles.content, contentStyle]}>{children}</View>
          )}
        </ScrollPaddingContext.Provider>
        {floatingButton}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[!footer && styles.bodyInset, {height: bottomInset}]} />
    </KeyboardAvoidingView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: theme.colors.surface},
    body: {flex: 1, backgroundColor: theme.colors.background},
    content: {flex: 1},
    footer: {
      gap: theme.spacing.sm,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md,
      borderTopWidth: 1,
      borderColor: theme.colors.border,
    },
    bodyInset: {backgroundColor: theme.colors.background},
  });

export default Screen;
