import IconButton from '../../components/IconButton';
import {useLike} from '../../hooks/useLikes';

const LikeButton = ({item}) => {
  const {isLiked, toggleLike} = useLike(item);

  return (
    <IconButton
      icon={isLiked ? 'heart' : 'heart-outline'}
      color={isLiked ? 'danger' : 'textSecondary'}
      label={`${isLiked ? 'Unlike' : 'Like'} ${item.title}`}
      onPress={toggleLike}
    />
  );
};

export default LikeButton;
