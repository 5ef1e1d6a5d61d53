import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SKY_COLOR} from '../../../components/SignInBackground';
import {useStyles} from '../../../context/ThemeContext';
import SignInHero from './SignInHero';

const MAX_FORM_WIDTH = 480;

/** A full-bleed picture above a panel that holds the current step. */
const SignInLayout = ({children}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollRef = useRef(null);
  const [panelOffset, setPanelOffset] = useState(0);

  // The picture scrolls away, so the field and its button fit above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current.scrollTo({y: panelOffset}),
    );
    return () => subscription.remove();
  }, [panelOffset]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <SignInHero />
        <View
          onLayout={event => setPanelOffset(event.nativeEvent.layout.y)}
          style={[styles.panel, {paddingBottom: insets.bottom}]}>
          <View style={styles.form}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: theme.colors.surface},
    statusBar: {backgroundColor: SKY_COLOR},
    content: {flexGrow: 1},
    panel: {
      alignItems: 'center',
      marginTop: -theme.radius.sheet,
      borderTopLeftRadius: theme.radius.sheet,
      borderTopRightRadius: theme.radius.sheet,
      backgroundColor: theme.colors.surface,
    },
    form: {
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      gap: theme.spacing.md,
      padding: 20,
      paddingBottom: theme.spacing.md,
    },
  });

export default SignInLayout;
