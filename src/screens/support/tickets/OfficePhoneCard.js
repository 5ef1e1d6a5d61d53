import CallOfficeRow from '../../../components/lists/CallOfficeRow';
import ListSection from '../../../components/lists/ListSection';
import {useCommunity} from '../../../hooks/useCommunity';

const OfficePhoneCard = () => {
  const hasOfficePhone = Boolean(useCommunity().data?.officePhone);

  return <ListSection>{hasOfficePhone && <CallOfficeRow />}</ListSection>;
};

export default OfficePhoneCard;
