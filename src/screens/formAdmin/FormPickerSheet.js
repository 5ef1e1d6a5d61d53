import {useState} from 'react';
import {StyleSheet} from 'react-native';
import SearchField from '../../components/inputs/SearchField';
import PagedList from '../../components/lists/PagedList';
import Sheet from '../../components/modals/Sheet';
import EmptyState from '../../components/states/EmptyState';
import {useAdminForms} from '../../hooks/useAdminForms';
import AdminFormRow from './AdminFormRow';

/** Lists the forms that match `filter`. `emptyMessage` says why there may be none. */
const FormPickerSheet = ({
  isVisible,
  title,
  filter,
  emptyMessage,
  onSelect,
  onClose,
}) => {
  const [query, setQuery] = useState('');
  const formsQuery = useAdminForms({...filter, query}, {enabled: isVisible});

  const handleSelect = form => {
    onSelect(form);
    onClose();
  };

  return (
    <Sheet
      isFullHeight
      isScrollable={false}
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onClosed={() => setQuery('')}>
      <SearchField label="Search forms" onSearch={setQuery} />
      <PagedList
        isGrouped
        query={formsQuery}
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <AdminFormRow
            form={item}
            hasChevron={false}
            onPress={() => handleSelect(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="clipboard-search-outline"
            title="No forms found"
            message={query ? 'Try other words.' : emptyMessage}
          />
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1},
});

export default FormPickerSheet;
