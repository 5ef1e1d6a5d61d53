import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SendStatus from '../../../components/forms/SendStatus';
import Screen from '../../../components/Screen';
import {formatReferenceNumber} from '../../../forms/submissionStatus';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {useSubmission} from '../../../hooks/useSubmissions';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';
import {openFormsTab} from '../formsTab';

/** Follows a submit from the queue to its reference number. */
const SubmitConfirmationScreen = ({navigation, route}) => {
  const {submissionId, title} = route.params;
  const entry = useQueueEntry(SUBMIT_FORM_OPERATION, submissionId);
  const referenceNumber = useSubmission(entry ? undefined : submissionId).data
    ?.referenceNumber;
  const status = referenceNumber ? 'sent' : (entry?.status ?? 'discarded');
  const isStopped = status === 'failed' || status === 'discarded';

  const openDetail = useCallback(
    () => navigation.popTo('SubmissionDetail', {submissionId}),
    [navigation, submissionId],
  );

  // The detail screen explains a submit that was refused or discarded.
  useFocusEffect(
    useCallback(() => {
      if (isStopped) {
        openDetail();
      }
    }, [isStopped, openDetail]),
  );

  const handleDone = () => openFormsTab(navigation, 'submitted');

  return (
    <Screen
      isScrollable
      title={title}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Done" onPress={handleDone} />
          <Button variant="text" label="View your form" onPress={openDetail} />
        </>
      }>
      {!isStopped && (
        <SendStatus
          status={status}
          subject="form"
          sentMessage="The band office has it. We’ll let you know when there’s an update."
        />
      )}
      {Boolean(referenceNumber) && (
        <Card accessible>
          <AppText variant="caption" align="center">
            Your reference number
          </AppText>
          <AppText selectable variant="pageTitle" align="center">
            {formatReferenceNumber(referenceNumber)}
          </AppText>
        </Card>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
});

export default SubmitConfirmationScreen;
