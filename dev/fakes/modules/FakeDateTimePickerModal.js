import {format, isValid, max, min, parse} from 'date-fns';
import {useState} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';

const FORMATS = {
  date: 'yyyy-MM-dd',
  time: 'HH:mm',
  datetime: "yyyy-MM-dd'T'HH:mm",
};

const DialogButton = ({label, ...props}) => (
  <Pressable role="button" style={styles.button} {...props}>
    <Text style={styles.buttonLabel}>{label}</Text>
  </Pressable>
);

const PickerDialog = ({
  accessibilityLabel,
  date = new Date(),
  mode = 'date',
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const [text, setText] = useState(format(date, FORMATS[mode]));
  const typedDate = parse(text, FORMATS[mode], date);

  // A native picker does not scroll past its limits.
  const handleConfirm = () => {
    const earliestAllowed = max([typedDate, minimumDate ?? typedDate]);
    onConfirm(min([earliestAllowed, maximumDate ?? earliestAllowed]));
  };

  return (
    <Modal transparent aria-label="Date and time" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <TextInput
            aria-label={`${accessibilityLabel} picker`}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={styles.actions}>
            <DialogButton label="Cancel" onPress={() => onCancel()} />
            <DialogButton
              label="Confirm"
              disabled={!isValid(typedDate)}
              onPress={handleConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

/** Fake of react-native-modal-datetime-picker that takes a typed value. */
const FakeDateTimePickerModal = ({isVisible, ...props}) =>
  isVisible ? <PickerDialog {...props} /> : null;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {width: 280, padding: 16, borderRadius: 14, backgroundColor: 'white'},
  input: {minHeight: 48, padding: 12, borderWidth: 1, fontSize: 18},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', marginTop: 8},
  button: {minHeight: 48, justifyContent: 'center', paddingHorizontal: 16},
  buttonLabel: {color: '#005BB8', fontSize: 16, fontWeight: '600'},
});

export default FakeDateTimePickerModal;
