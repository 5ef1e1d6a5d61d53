import Screen from '../../components/Screen';
import ItemContent from '../feed/ItemContent';

const PostPreviewScreen = ({route}) => (
  <Screen title="Preview" subtitle="How people will see this post" isScrollable>
    <ItemContent item={route.params.item} />
  </Screen>
);

export default PostPreviewScreen;
