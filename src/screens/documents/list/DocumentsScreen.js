import DownloadList from '../../../components/files/DownloadList';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/Screen';
import Toolbar from '../../../components/Toolbar';
import {useDocumentRequests} from '../../../hooks/useDocumentRequests';
import {useSession} from '../../../hooks/useSession';
import RequestList from './RequestList';

const TABS = [
  {value: 'requests', label: 'Sent to you'},
  {value: 'downloads', label: 'Downloads'},
];

const DocumentsScreen = ({navigation, route}) => {
  const {isSignedIn} = useSession();
  const query = useDocumentRequests();
  const tab = route.params?.tab ?? (isSignedIn ? 'requests' : 'downloads');
  const isRequestsTab = tab === 'requests';

  return (
    <Screen title="Documents" query={isRequestsTab ? query : undefined}>
      <Toolbar>
        <SegmentedControl
          label="Document lists"
          options={TABS}
          value={tab}
          onChange={value => navigation.setParams({tab: value})}
        />
      </Toolbar>
      {isRequestsTab ? <RequestList query={query} /> : <DownloadList />}
    </Screen>
  );
};

export default DocumentsScreen;
