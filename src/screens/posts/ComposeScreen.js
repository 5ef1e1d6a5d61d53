import {useState} from 'react';
import Screen from '../../components/Screen';
import QueryFallback from '../../components/states/QueryFallback';
import Skeleton from '../../components/states/Skeleton';
import {useAdminItem} from '../../hooks/useAdminItems';
import {useCommunity} from '../../hooks/useCommunity';
import CommunitySetup from '../community/CommunitySetup';
import PostEditor from './PostEditor';

const ComposeScreen = ({route}) => {
  const itemId = route.params?.itemId;
  // A link's parameters are strings.
  const isEmergency = String(route.params?.isEmergency) === 'true';
  const itemQuery = useAdminItem(itemId);
  const [resetCount, setResetCount] = useState(0);
  const {data: community} = useCommunity();

  // The server refuses to publish before set-up.
  if (community && !community.isSetUp) {
    return <CommunitySetup />;
  }
  if (itemId && !itemQuery.data) {
    return (
      <Screen title="Edit post" isScrollable>
        <QueryFallback
          query={itemQuery}
          subject="post"
          skeleton={<Skeleton variant="detail" />}
        />
      </Screen>
    );
  }
  return (
    <PostEditor
      key={`${itemId}/${isEmergency}/${resetCount}`}
      item={itemQuery.data}
      isEmergency={isEmergency}
      onReset={() => setResetCount(resetCount + 1)}
    />
  );
};

export default ComposeScreen;
