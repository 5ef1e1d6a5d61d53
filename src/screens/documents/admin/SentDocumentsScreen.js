import {useState} from 'react';
import FloatingButton from '../../../components/FloatingButton';
import SearchField from '../../../components/inputs/SearchField';
import PagedList from '../../../components/lists/PagedList';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import Toolbar from '../../../components/Toolbar';
import {useSentDocuments} from '../../../hooks/useAdminDocuments';
import {useCommunityDate} from '../../../hooks/useCommunityDate';
import SentDocumentCard from './SentDocumentCard';

const SentDocumentsScreen = ({navigation}) => {
  const [searchText, setSearchText] = useState('');
  const documentsQuery = useSentDocuments(searchText);
  const today = useCommunityDate();

  const renderCard = ({item}) => (
    <SentDocumentCard
      sentDocument={item}
      today={today}
      onPress={() =>
        navigation.navigate('DocumentTracking', {documentId: item.id})
      }
    />
  );

  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      title="No documents found"
      message="Try other words."
    />
  ) : (
    <EmptyState
      icon="file-sign"
      title="No documents sent yet"
      message="Tap + to ask people to read and sign a PDF or a photo."
    />
  );

  return (
    <Screen
      title="Sent documents"
      query={documentsQuery}
      floatingButton={
        <FloatingButton
          label="Send document"
          onPress={() => navigation.navigate('SendDocument')}
        />
      }>
      <Toolbar>
        <SearchField label="Search by title" onSearch={setSearchText} />
      </Toolbar>
      <PagedList
        query={documentsQuery}
        renderItem={renderCard}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default SentDocumentsScreen;
