import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';

/** Without onOpen, as in Compose's preview, the button is disabled. */
const LinkedFormCard = ({title, hint, onOpen}) => (
  <Card>
    {Boolean(title) && <AppText variant="cardTitle">{title}</AppText>}
    {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    <Button
      label="Open form"
      icon="clipboard-text-outline"
      disabled={!onOpen}
      onPress={onOpen}
    />
  </Card>
);

export default LinkedFormCard;
