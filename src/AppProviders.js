import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './components/states/ErrorBoundary';
import {RuntimeProvider} from './context/RuntimeContext';
import {ServicesProvider} from './context/ServicesContext';
import {ThemeProvider} from './context/ThemeContext';
import {ToastProvider} from './context/ToastContext';
import {usePreferences} from './hooks/usePreferences';
import {OpenRouteProvider} from './navigation/OpenRouteContext';
import CrashScreen from './screens/fallback/CrashScreen';

const PreferredThemeProvider = ({children}) => {
  const {theme, textScale} = usePreferences();

  return (
    <ThemeProvider themePreference={theme} textScale={textScale}>
      {children}
    </ThemeProvider>
  );
};

// The crash has unmounted the store, so the system's theme applies.
const renderCrashScreen = crashProps => (
  <ThemeProvider>
    <CrashScreen {...crashProps} />
  </ThemeProvider>
);

const AppProviders = ({services, children}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <OpenRouteProvider>
          <ErrorBoundary renderFallback={renderCrashScreen}>
            <RuntimeProvider>
              <PreferredThemeProvider>
                <ToastProvider>{children}</ToastProvider>
              </PreferredThemeProvider>
            </RuntimeProvider>
          </ErrorBoundary>
        </OpenRouteProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
