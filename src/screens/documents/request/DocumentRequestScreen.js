import Screen from '../../../components/Screen';
import QueryFallback from '../../../components/states/QueryFallback';
import Skeleton from '../../../components/states/Skeleton';
import {useDocumentRequest} from '../../../hooks/useDocumentRequests';
import {hasDisplayableData} from '../../../utils/queries';
import RequestView from './RequestView';

const DocumentRequestScreen = ({route}) => {
  const query = useDocumentRequest(route.params);

  return hasDisplayableData(query) ? (
    <RequestView key={query.data.id} request={query.data} />
  ) : (
    <Screen isScrollable title="Document">
      <QueryFallback
        query={query}
        subject="document"
        skeleton={<Skeleton variant="detail" />}
      />
    </Screen>
  );
};

export default DocumentRequestScreen;
