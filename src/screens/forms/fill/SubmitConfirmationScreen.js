import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import {formatReferenceNumber} from '../../../forms/submissionStatus';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useQueueEntry} from '../../../hooks/useOfflineQueue';
import {useSubmission} from '../../../hooks/useSubmissions';
import {SUBMIT_FORM_OPERATION} from '../../../queue/operations/formsOperations';
import {openFormsTab} from '../formsTab';

const CONTENT_BY_STATUS = {
  queued: {
    icon: 'cloud-upload-outline',
    tone: 'teal',
    title: 'Will send when online',
    message:
      'Your form is saved on this phone. It will send by itself when Riverpost is open and has a connection.',
  },
  sending: {
    icon: 'send-clock-outline',
    tone: 'info',
    title: 'Sending your form…',
    message:
      'On a slow connection this can take a while. You can keep using Riverpost.',
  },
  sent: {
    icon: 'check-bold',
    tone: 'success',
    title: 'Your form was sent',
    message:
      'The band office has it. We’ll let you know when there’s an update.',
  },
};

/** Follows a submit from the queue to its reference number. */
const SubmitConfirmationScreen = ({navigation, route}) => {
  const {submissionId, title} = route.params;
  const entry = useQueueEntry(SUBMIT_FORM_OPERATION, submissionId);
  const referenceNumber = useSubmission(entry ? undefined : submissionId).data
    ?.referenceNumber;
  const content = CONTENT_BY_STATUS[referenceNumber ? 'sent' : entry?.status];
  useAnnouncement(content?.title);

  const openDetail = useCallback(
    () => navigation.popTo('SubmissionDetail', {submissionId}),
    [navigation, submissionId],
  );

  // The detail screen explains a submit that was refused or discarded.
  useFocusEffect(
    useCallback(() => {
      if (!content) {
        openDetail();
      }
    }, [content, openDetail]),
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
      <View>{content && <EmptyState {...content} />}</View>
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
