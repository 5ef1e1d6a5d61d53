import ListRow from '../../components/lists/ListRow';
import ListSection from '../../components/lists/ListSection';

const RosterGuide = () => (
  <ListSection title="Columns, in any order">
    <ListRow
      icon="email-outline"
      title="Email"
      subtitle="Required. Each person signs in with their own."
    />
    <ListRow
      icon="account-outline"
      tone="teal"
      title="Name"
      subtitle="Optional. First name and Last name work too."
    />
    <ListRow
      icon="phone-outline"
      tone="success"
      title="Phone"
      subtitle="Optional. Lets you call them in an emergency."
    />
    <ListRow
      icon="account-group-outline"
      tone="purple"
      title="Groups"
      subtitle="Optional. For example: Elders, Staff. New groups are created for you."
    />
  </ListSection>
);

export default RosterGuide;
