import SwitchRow from '../../../components/inputs/SwitchRow';
import ListSection from '../../../components/lists/ListSection';
import {useTheme} from '../../../context/ThemeContext';
import {
  usePreferences,
  useUpdatePreferences,
} from '../../../hooks/usePreferences';
import TextSizeRow from './TextSizeRow';

const getThemeName = isDark => (isDark ? 'dark' : 'light');

const DisplaySection = () => {
  const {isDark} = useTheme();
  const {theme, textScale} = usePreferences();
  const updatePreferences = useUpdatePreferences();

  const handleDarkModeChange = isOn =>
    updatePreferences({theme: getThemeName(isOn)});

  const handleMatchPhoneChange = isOn =>
    updatePreferences({theme: isOn ? 'system' : getThemeName(isDark)});

  return (
    <ListSection title="Display">
      <TextSizeRow
        value={textScale}
        onChange={value => updatePreferences({textScale: value})}
      />
      <SwitchRow
        icon="weather-night"
        tone="purple"
        title="Dark mode"
        value={isDark}
        onValueChange={handleDarkModeChange}
      />
      <SwitchRow
        icon="theme-light-dark"
        tone="purple"
        title="Match my phone"
        subtitle="Turn dark when the phone does"
        value={theme === 'system'}
        onValueChange={handleMatchPhoneChange}
      />
    </ListSection>
  );
};

export default DisplaySection;
