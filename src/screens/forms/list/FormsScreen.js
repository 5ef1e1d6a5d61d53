import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import Toolbar from '../../../components/Toolbar';
import {useCommunity} from '../../../hooks/useCommunity';
import {useObsoleteDraftRemoval} from '../../../hooks/useDrafts';
import {useAvailableForms} from '../../../hooks/useForms';
import {useSession} from '../../../hooks/useSession';
import {
  useSentSubmissions,
  useServerDrafts,
} from '../../../hooks/useSubmissions';
import AvailableFormList from './AvailableFormList';
import DraftList from './DraftList';
import SignInPrompt from './SignInPrompt';
import SubmissionList from './SubmissionList';

const TABS = [
  {
    value: 'available',
    label: 'Available',
    List: AvailableFormList,
    isPublic: true,
  },
  {value: 'drafts', label: 'Drafts', List: DraftList},
  {value: 'submitted', label: 'Submitted', List: SubmissionList},
];

const FormsScreen = ({navigation, route}) => {
  const {data: community} = useCommunity();
  const {isSignedIn} = useSession();
  const queriesByTab = {
    available: useAvailableForms(),
    drafts: useServerDrafts(),
    submitted: useSentSubmissions(),
  };
  useObsoleteDraftRemoval();

  const tab = TABS.find(({value}) => value === route.params?.tab) ?? TABS[0];
  const query = queriesByTab[tab.value];

  return (
    <Screen isTab title="Forms" subtitle={community?.name} query={query}>
      <Toolbar>
        <SegmentedControl
          label="Form lists"
          options={TABS}
          value={tab.value}
          onChange={value => navigation.setParams({tab: value})}
        />
      </Toolbar>
      {isSignedIn || tab.isPublic ? (
        <tab.List
          query={query}
          onBrowse={() => navigation.setParams({tab: 'available'})}
        />
      ) : (
        <ScreenScrollView>
          <SignInPrompt />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default FormsScreen;
