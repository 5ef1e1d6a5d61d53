import ListRow from '../../../components/ListRow';
import ListSection from '../../../components/ListSection';
import {useServices} from '../../../context/ServicesContext';
import {useCommunity} from '../../../hooks/useCommunity';
import {usePhoneCall} from '../../../hooks/usePhoneCall';

const AboutSection = () => {
  const {device} = useServices();
  const officePhone = useCommunity().data?.officePhone;
  const callNumber = usePhoneCall();

  return (
    <ListSection title="About">
      {Boolean(officePhone) && (
        <ListRow
          icon="phone-outline"
          tone="success"
          title="Call the band office"
          subtitle={officePhone}
          onPress={() => callNumber(officePhone)}
        />
      )}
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
