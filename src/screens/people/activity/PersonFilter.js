import {useState} from 'react';
import FilterRow from '../../../components/lists/FilterRow';
import PeopleSheet from '../../../components/people/PeopleSheet';
import PersonRow from '../../../components/people/PersonRow';
import {useUser} from '../../../hooks/useAdminUsers';
import {getPersonName} from '../../../utils/people';

const LABEL = 'Filter by person';

const PersonFilter = ({userId, onChange}) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isActive = Boolean(userId);
  const {data: user} = useUser(userId, {enabled: isActive});
  const name = user ? getPersonName(user) : 'One person';

  const handleSelect = person => {
    onChange(person.id);
    setIsSheetVisible(false);
  };

  return (
    <>
      <FilterRow
        label={LABEL}
        title={isActive ? name : 'Everyone'}
        icon="account-search-outline"
        isActive={isActive}
        clearLabel="Show everyone"
        onClear={() => onChange(undefined)}
        onPress={() => setIsSheetVisible(true)}
      />
      <PeopleSheet
        isVisible={isSheetVisible}
        title={LABEL}
        renderPerson={person => (
          <PersonRow
            person={person}
            hasChevron={false}
            onPress={() => handleSelect(person)}
          />
        )}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default PersonFilter;
