import {useState} from 'react';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/inputs/SearchField';
import PagedList from '../../components/lists/PagedList';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import Toolbar from '../../components/Toolbar';
import {useAdminForms} from '../../hooks/useAdminForms';
import AdminFormRow from './AdminFormRow';
import FormActions from './FormActions';

const EMPTY_STATE = {
  icon: 'clipboard-text-outline',
  title: 'No forms yet',
  message: 'Tap + to build one that members fill in on their phones.',
};

const NO_RESULTS_STATE = {
  icon: 'magnify',
  title: 'No forms found',
  message: 'Try other words.',
};

const FormListScreen = ({navigation}) => {
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState({isVisible: false, form: null});
  const formsQuery = useAdminForms({query});

  const renderItem = ({item: form}) => (
    <AdminFormRow
      form={form}
      onPress={() => navigation.navigate('FormBuilder', {formId: form.id})}
      action={
        <IconButton
          icon="dots-vertical"
          label={`Options for ${form.title}`}
          color="textSecondary"
          onPress={() => setMenu({isVisible: true, form})}
        />
      }
    />
  );

  return (
    <Screen
      title="Form builder"
      query={formsQuery}
      floatingButton={
        <FloatingButton
          label="New form"
          onPress={() => navigation.navigate('FormBuilder')}
        />
      }>
      <Toolbar>
        <SearchField label="Search forms" onSearch={setQuery} />
      </Toolbar>
      <PagedList
        isGrouped
        query={formsQuery}
        renderItem={renderItem}
        emptyState={
          <EmptyState {...(query ? NO_RESULTS_STATE : EMPTY_STATE)} />
        }
      />
      {menu.form && (
        <FormActions
          {...menu}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </Screen>
  );
};

export default FormListScreen;
