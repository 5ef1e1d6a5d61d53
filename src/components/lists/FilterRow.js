import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from './ListRow';

/** Shows a filter's value as `title`. While `isActive`, it has a button that clears it. */
const FilterRow = ({
  label,
  title,
  icon = 'filter-variant',
  isActive,
  clearLabel,
  onClear,
  onPress,
}) => (
  <ListRow
    aria-label={`${label}: ${title}`}
    title={title}
    leading={<Icon name={icon} color="link" />}
    onPress={onPress}
    action={
      isActive && (
        <IconButton
          icon="close"
          label={clearLabel}
          color="textSecondary"
          onPress={onClear}
        />
      )
    }
  />
);

export default FilterRow;
