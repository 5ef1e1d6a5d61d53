import Badge from '../../components/Badge';
import ListRow from '../../components/lists/ListRow';
import {useTheme} from '../../context/ThemeContext';
import {useGroups} from '../../hooks/useGroups';
import {formatAudience} from '../../utils/audience';
import {formatCount, joinDetails} from '../../utils/text';

const AdminFormRow = ({form, ...rowProps}) => {
  const {isLargeText} = useTheme();
  const {data: groups} = useGroups();

  return (
    <ListRow
      title={form.title}
      subtitle={joinDetails(
        formatCount(form.fields.length, 'question'),
        formatAudience(form, groups),
      )}
      icon={isLargeText ? undefined : 'clipboard-text-outline'}
      tone={form.open ? 'warning' : 'neutral'}
      trailing={
        !form.open && (
          <Badge label="Closed" icon="lock-outline" tone="neutral" />
        )
      }
      {...rowProps}
    />
  );
};

export default AdminFormRow;
