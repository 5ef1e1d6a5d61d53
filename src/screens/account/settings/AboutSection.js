import ListRow from '../../../components/ListRow';
import ListSection from '../../../components/ListSection';
import {useServices} from '../../../context/ServicesContext';
import CallOfficeRow from '../CallOfficeRow';

const AboutSection = () => {
  const {device} = useServices();

  return (
    <ListSection title="About">
      <CallOfficeRow />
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
