import IconButton from '../../components/IconButton';
import ListRow from '../../components/lists/ListRow';
import {formatAudience} from '../../utils/audience';
import {getCategory} from '../../utils/categories';
import {joinDetails} from '../../utils/text';
import {formatPostTime} from './postText';

const EMERGENCY_APPEARANCE = {
  label: 'Emergency',
  icon: 'alert',
  tone: 'danger',
};

const PostRow = ({item, groups, onPress, onMenuPress}) => {
  const {label, icon, tone} = item.isEmergency
    ? EMERGENCY_APPEARANCE
    : getCategory(item.category);

  return (
    <ListRow
      title={item.title}
      subtitle={`${joinDetails(label, formatAudience(item, groups))}\n${formatPostTime(item)}`}
      icon={icon}
      tone={tone}
      onPress={onPress}
      action={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${item.title}`}
          color="textSecondary"
          onPress={onMenuPress}
        />
      }
    />
  );
};

export default PostRow;
