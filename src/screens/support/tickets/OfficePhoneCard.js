import CallOfficeRow from '../../../components/CallOfficeRow';
import ListSection from '../../../components/ListSection';
import {useCommunity} from '../../../hooks/useCommunity';

const OfficePhoneCard = () => {
  const hasOfficePhone = Boolean(useCommunity().data?.officePhone);

  return <ListSection>{hasOfficePhone && <CallOfficeRow />}</ListSection>;
};

export default OfficePhoneCard;
