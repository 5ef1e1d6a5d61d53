import PagedList from '../../../components/lists/PagedList';
import EmptyState from '../../../components/states/EmptyState';
import {useDeviceTime} from '../../../hooks/useDeviceTime';
import {useDrafts} from '../../../hooks/useDrafts';
import {useAvailableForms} from '../../../hooks/useForms';
import DraftCard from './DraftCard';

const DraftList = ({query, onBrowse}) => {
  const drafts = useDrafts();
  const {data: availableForms} = useAvailableForms();
  const now = useDeviceTime();

  const isFormClosed = ({formId}) =>
    availableForms?.every(({id}) => id !== formId);

  return (
    <PagedList
      query={query}
      items={drafts}
      renderItem={({item}) => (
        <DraftCard draft={item} isFormClosed={isFormClosed(item)} now={now} />
      )}
      emptyState={
        <EmptyState
          icon="clipboard-edit-outline"
          title="No drafts"
          message="A form you start is saved here until you send it."
          actionLabel="See available forms"
          onAction={onBrowse}
        />
      }
    />
  );
};

export default DraftList;
