import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import Skeleton from '../../components/states/Skeleton';
import {useCommunity} from '../../hooks/useCommunity';
import CommunitySetup from '../community/CommunitySetup';
import AdminMenu from './AdminMenu';

const AdminHomeScreen = () => {
  const communityQuery = useCommunity();
  const community = communityQuery.data;

  if (!community) {
    return (
      <Screen title="Admin">
        <QueryView
          query={communityQuery}
          skeleton={<Skeleton variant="rows" />}
        />
      </Screen>
    );
  }
  if (!community.isSetUp) {
    return <CommunitySetup />;
  }
  return <AdminMenu communityName={community.name} />;
};

export default AdminHomeScreen;
