import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../components/states/EmptyState';
import {useSession} from '../../hooks/useSession';
import {getCategory} from '../../utils/categories';

const FeedEmptyState = ({category, hasPinnedItems, onShowAll, onRefresh}) => {
  const navigation = useNavigation();
  const {isAdmin, isSignedIn} = useSession();

  const getNextStep = () => {
    if (category) {
      const {pluralLabel, icon, tone} = getCategory(category);
      return {
        icon,
        tone,
        message: `${pluralLabel} from the band office will appear here.`,
        actionLabel: 'Show all posts',
        onAction: onShowAll,
      };
    }
    if (isAdmin) {
      return {
        message: 'Share news, an event or a job with your community.',
        actionLabel: hasPinnedItems ? 'Write a post' : 'Write the first post',
        onAction: () => navigation.navigate('Compose'),
      };
    }
    if (!isSignedIn) {
      return {
        message: 'Sign in to see posts for members.',
        actionLabel: 'Sign in',
        onAction: () => navigation.navigate('SignIn'),
      };
    }
    return {
      message: 'News from the band office will appear here.',
      actionLabel: onRefresh && 'Check again',
      onAction: onRefresh,
    };
  };

  return (
    <EmptyState
      icon="newspaper-variant-outline"
      title={hasPinnedItems ? 'No other posts' : 'Nothing posted yet'}
      {...getNextStep()}
    />
  );
};

export default FeedEmptyState;
