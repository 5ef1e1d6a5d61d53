import ListRow from '../../../components/ListRow';
import ListSection from '../../../components/ListSection';
import {useCommunity} from '../../../hooks/useCommunity';
import {usePhoneCall} from '../../../hooks/usePhoneCall';

const OfficePhoneCard = ({message}) => {
  const officePhone = useCommunity().data?.officePhone;
  const callNumber = usePhoneCall();

  return (
    Boolean(officePhone) && (
      <ListSection>
        <ListRow
          icon="phone"
          tone="success"
          title={officePhone}
          subtitle={message}
          onPress={() => callNumber(officePhone)}
        />
      </ListSection>
    )
  );
};

export default OfficePhoneCard;
