// react-native-modal reads InteractionManager. So does the stack navigator,
// because the Jest preset reports React Native's version as 1000.0.0.
const LIBRARY_DEPRECATION_PREFIX = 'InteractionManager has been deprecated';

const printWarning = console.warn;

console.warn = (message, ...details) => {
  if (!String(message).startsWith(LIBRARY_DEPRECATION_PREFIX)) {
    printWarning(message, ...details);
  }
};
