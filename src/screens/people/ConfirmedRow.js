import {ActivityIndicator} from 'react-native';
import ListRow from '../../components/ListRow';
import {useTheme} from '../../context/ThemeContext';
import ConfirmedAction from './ConfirmedAction';

/** A ConfirmedAction that a ListRow with the props in `row` triggers. */
const ConfirmedRow = ({row, ...actionProps}) => {
  const {colors} = useTheme();

  return (
    <ConfirmedAction
      {...actionProps}
      renderTrigger={({onPress, isPending}) => (
        <ListRow
          {...row}
          aria-busy={isPending}
          disabled={isPending}
          hasChevron={false}
          trailing={
            isPending && <ActivityIndicator aria-hidden color={colors.link} />
          }
          onPress={onPress}
        />
      )}
    />
  );
};

export default ConfirmedRow;
