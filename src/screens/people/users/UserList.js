import {useState} from 'react';
import ChipGroup from '../../../components/inputs/ChipGroup';
import SearchField from '../../../components/inputs/SearchField';
import PagedList from '../../../components/lists/PagedList';
import StaleDataNotice from '../../../components/offline/StaleDataNotice';
import EmptyState from '../../../components/states/EmptyState';
import {useUsers} from '../../../hooks/useAdminUsers';
import {useGroups} from '../../../hooks/useGroups';
import AccountRow from './AccountRow';
import PendingAccountRow from './PendingAccountRow';
import {listFilterOptions} from './userFilters';

const renderUser = ({item}) => <AccountRow user={item} />;

const renderPendingUser = ({item}) => <PendingAccountRow user={item} />;

const UserList = ({initialFilter}) => {
  const [query, setQuery] = useState('');
  const [filterValue, setFilterValue] = useState(initialFilter);
  const options = listFilterOptions(useGroups().data ?? []);
  const [defaultOption] = options;
  const option =
    options.find(({value}) => value === filterValue) ?? defaultOption;
  const usersQuery = useUsers({...option.filter, query});

  const explanation = query
    ? {
        icon: 'account-search-outline',
        title: 'Nobody found',
        message: `Nobody here matches “${query}”. Check the spelling, or try part of their email.`,
      }
    : option.emptyState;

  return (
    <>
      <StaleDataNotice query={usersQuery} />
      <PagedList
        isGrouped
        query={usersQuery}
        renderItem={option.value === 'pending' ? renderPendingUser : renderUser}
        header={
          <>
            <SearchField label="Search people" onSearch={setQuery} />
            <ChipGroup
              isScrollable
              label="Show"
              options={options}
              value={option.value}
              onChange={setFilterValue}
            />
          </>
        }
        emptyState={
          <EmptyState
            {...explanation}
            actionLabel={option === defaultOption ? undefined : 'Show everyone'}
            onAction={() => setFilterValue(defaultOption.value)}
          />
        }
      />
    </>
  );
};

export default UserList;
