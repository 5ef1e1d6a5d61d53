import Screen from '../../components/Screen';
import ItemContent from '../feed/ItemContent';
import LinkedFormCard from '../feed/LinkedFormCard';

const PostPreviewScreen = ({route}) => (
  <Screen title="Preview" subtitle="How people will see this post" isScrollable>
    <ItemContent item={route.params.item} />
    {route.params.item.formId && <LinkedFormCard />}
  </Screen>
);

export default PostPreviewScreen;
