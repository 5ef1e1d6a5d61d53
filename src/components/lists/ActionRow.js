import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import ListRow from './ListRow';

/** A ListRow that runs an action, and shows progress while `isPending`. */
const ActionRow = ({isPending, ...rowProps}) => {
  const {colors} = useTheme();

  return (
    <ListRow
      aria-busy={isPending}
      disabled={isPending}
      hasChevron={false}
      trailing={
        isPending && <ActivityIndicator aria-hidden color={colors.link} />
      }
      {...rowProps}
    />
  );
};

export default ActionRow;
