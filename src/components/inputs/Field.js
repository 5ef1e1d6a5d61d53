import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import AppText from '../AppText';

/** Puts a label and help text above a control, and its error below. */
const Field = ({label, help, error, isRequired = false, children}) => {
  useAnnouncement(error && label ? `${label}. ${error}` : error);

  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <AppText
          variant="control"
          accessibilityHint={isRequired ? 'Required' : undefined}>
          {isRequired ? `${label}\u00A0*` : label}
        </AppText>
      )}
      {Boolean(help) && <AppText variant="caption">{help}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
});

export default Field;
