import Button from '../../components/Button';
import Screen from '../../components/Screen';
import {formatPeopleCount} from '../../utils/people';
import {countChanges} from './reportText';
import RosterFileCard from './RosterFileCard';
import RosterGuide from './RosterGuide';
import RosterIntroduction from './RosterIntroduction';
import RosterReport from './RosterReport';
import {useRosterImport} from './useRosterImport';

const TITLE = 'Import people';

const RosterImportScreen = ({navigation}) => {
  const {localFile, progress, previewMutation, importMutation, chooseFile} =
    useRosterImport();
  const isSending = previewMutation.isPending || importMutation.isPending;
  const preview = previewMutation.data;

  if (importMutation.isSuccess) {
    return (
      <Screen
        title={TITLE}
        subtitle={localFile.name}
        footer={<Button label="Done" onPress={navigation.goBack} />}>
        <RosterReport key="result" isImported report={importMutation.data} />
      </Screen>
    );
  }

  const chooseButton = (
    <Button
      icon="file-table-outline"
      label={localFile ? 'Choose another file' : 'Choose a spreadsheet'}
      disabled={isSending}
      onPress={chooseFile}
    />
  );
  const fileCard = localFile && (
    <RosterFileCard
      localFile={localFile}
      isSending={isSending}
      progress={progress}
      error={previewMutation.error}
      onRetry={() => previewMutation.mutate(localFile)}
      onRemove={importMutation.isPending ? undefined : previewMutation.reset}
    />
  );

  if (!preview) {
    return (
      <Screen
        key={localFile?.path}
        title={TITLE}
        isScrollable
        footer={chooseButton}>
        {fileCard ?? <RosterIntroduction />}
        <RosterGuide />
      </Screen>
    );
  }

  const changeCount = countChanges(preview);
  const importButton = (
    <Button
      label={`Import ${formatPeopleCount(changeCount)}`}
      isLoading={isSending}
      onPress={() => importMutation.mutate(localFile)}
    />
  );

  return (
    <Screen
      title={TITLE}
      subtitle="Nothing has changed yet"
      footer={changeCount > 0 ? importButton : chooseButton}>
      <RosterReport report={preview} header={fileCard} />
    </Screen>
  );
};

export default RosterImportScreen;
