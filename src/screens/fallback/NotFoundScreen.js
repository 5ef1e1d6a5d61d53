import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';

const NotFoundScreen = ({navigation}) => (
  <Screen title="Link" isScrollable>
    <EmptyState
      icon="link-variant-off"
      tone="neutral"
      title="This link can’t be opened"
      message="It may be incomplete, or need a newer version of Riverpost."
      actionLabel="Go back"
      onAction={() => navigation.goBack()}
    />
  </Screen>
);

export default NotFoundScreen;
