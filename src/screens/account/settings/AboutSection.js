import {privacyPolicyUrl} from '../../../../app.json';
import CallOfficeRow from '../../../components/lists/CallOfficeRow';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import {useServices} from '../../../context/ServicesContext';
import {useOpenUrl} from '../../../hooks/useOpenUrl';

const AboutSection = () => {
  const {device} = useServices();
  const openUrl = useOpenUrl();

  return (
    <ListSection title="About">
      <CallOfficeRow />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy policy"
        onPress={() => openUrl(privacyPolicyUrl)}
      />
      <ListRow
        icon="information-outline"
        tone="neutral"
        title="Riverpost"
        subtitle={`Version ${device.getAppVersion()}`}
      />
    </ListSection>
  );
};

export default AboutSection;
