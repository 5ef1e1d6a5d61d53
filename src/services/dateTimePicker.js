/** Returns the date and time dialog, over modal-datetime-picker. */
const createDateTimePicker = DateTimePickerModal => {
  const DateTimePicker = ({value, label, isDark, ...props}) => (
    <DateTimePickerModal
      {...props}
      date={value}
      accessibilityLabel={label}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );

  return DateTimePicker;
};

export default createDateTimePicker;
