import {useCommunity} from '../../hooks/useCommunity';
import {usePhoneCall} from '../../hooks/usePhoneCall';
import ListRow from './ListRow';

/** Renders nothing if the community has no office phone number. */
const CallOfficeRow = () => {
  const officePhone = useCommunity().data?.officePhone;
  const callNumber = usePhoneCall();

  if (!officePhone) {
    return null;
  }
  return (
    <ListRow
      icon="phone-outline"
      tone="success"
      title="Call the band office"
      subtitle={officePhone}
      onPress={() => callNumber(officePhone)}
    />
  );
};

export default CallOfficeRow;
