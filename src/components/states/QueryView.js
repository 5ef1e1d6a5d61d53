import {hasDisplayableData} from '../../utils/queries';
import ScreenScrollView from '../ScreenScrollView';
import QueryFallback from './QueryFallback';
import Skeleton from './Skeleton';

/**
 * Renders children(data), or the state that explains why there is none.
 * subject is the user's word for the record, such as "post".
 */
const QueryView = ({
  query,
  subject = 'page',
  skeleton = <Skeleton variant="detail" />,
  children,
}) => {
  if (hasDisplayableData(query)) {
    return children(query.data);
  }
  return (
    <ScreenScrollView>
      <QueryFallback query={query} subject={subject} skeleton={skeleton} />
    </ScreenScrollView>
  );
};

export default QueryView;
