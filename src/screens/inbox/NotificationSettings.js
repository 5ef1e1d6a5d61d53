import Badge from '../../components/Badge';
import SwitchRow from '../../components/inputs/SwitchRow';
import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useNotificationTopics} from '../../hooks/useNotificationTopics';
import {CATEGORIES} from '../../utils/categories';

const PERMISSION_ROWS = {
  granted: {
    icon: 'bell-ring',
    tone: 'success',
    title: 'Notifications are on',
    subtitle: 'Choose which posts alert this phone',
  },
  undetermined: {
    icon: 'bell-off',
    tone: 'warning',
    title: 'Turn on notifications',
    subtitle: 'Alerts now show only while Riverpost is open',
  },
  denied: {
    icon: 'bell-off',
    tone: 'warning',
    title: 'Allow notifications in phone settings',
    subtitle: 'Alerts now show only while Riverpost is open',
  },
};

/** The Settings section with the permission state and the topic switches. */
const NotificationSettings = () => {
  const {permission, enableNotifications} = useNotificationPermission();
  const {topics, setTopicEnabled} = useNotificationTopics();

  return (
    <ListSection title="Notifications">
      {permission && (
        <ListRow
          {...PERMISSION_ROWS[permission]}
          onPress={permission === 'granted' ? undefined : enableNotifications}
        />
      )}
      <ListRow
        icon="alert"
        tone="danger"
        title="Emergencies"
        trailing={<Badge label="Always on" icon="check" tone="neutral" />}
      />
      {CATEGORIES.map(({value, pluralLabel, icon, tone}) => (
        <SwitchRow
          key={value}
          icon={icon}
          tone={tone}
          title={pluralLabel}
          value={topics.includes(value)}
          onValueChange={isEnabled => setTopicEnabled(value, isEnabled)}
        />
      ))}
    </ListSection>
  );
};

export default NotificationSettings;
