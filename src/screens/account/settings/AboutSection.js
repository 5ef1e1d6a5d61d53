import CallOfficeRow from '../../../components/CallOfficeRow';
import ListRow from '../../../components/ListRow';
import ListSection from '../../../components/ListSection';
import {useServices} from '../../../context/ServicesContext';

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
