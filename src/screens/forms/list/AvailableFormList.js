import {useNavigation} from '@react-navigation/native';
import PagedList from '../../../components/lists/PagedList';
import EmptyState from '../../../components/states/EmptyState';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';
import {useSession} from '../../../hooks/useSession';
import AvailableFormCard from './AvailableFormCard';
import SignInPrompt from './SignInPrompt';

const AvailableFormList = ({query}) => {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {isSignedIn} = useSession();

  const handleFormPress = formId =>
    requireSignIn(
      () => navigation.navigate('FormFill', {formId}),
      'Sign in to fill in this form.',
    );

  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      renderItem={({item}) => (
        <AvailableFormCard
          form={item}
          onPress={() => handleFormPress(item.id)}
        />
      )}
      emptyState={
        isSignedIn ? (
          <EmptyState
            icon="clipboard-text-outline"
            title="No forms right now"
            message="When the band office opens a form for you, it will be here."
            actionLabel="Go to the feed"
            onAction={() => navigation.navigate('Feed')}
          />
        ) : (
          <SignInPrompt />
        )
      }
    />
  );
};

export default AvailableFormList;
