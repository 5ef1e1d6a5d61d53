import Button from '../../../components/Button';
import Field from '../../../components/inputs/Field';
import Screen from '../../../components/Screen';
import ThreadFields from '../thread/ThreadFields';
import ScreenshotUpload from './ScreenshotUpload';
import {useNewTicketForm} from './useNewTicketForm';

const NewTicketScreen = ({navigation, route}) => {
  const {form, screenshot, hasLocalDraft, sendTicket} = useNewTicketForm({
    sourceId: route.params?.sourceId,
    initialSubject: route.params?.subject,
    onQueued: () => navigation.popTo('TicketList'),
  });

  return (
    <Screen
      title="New ticket"
      subtitle={hasLocalDraft ? 'Saved on this phone' : 'To the band office'}
      isScrollable
      footer={
        <Button
          label="Send ticket"
          disabled={screenshot.isRejected}
          onPress={sendTicket}
        />
      }>
      <ThreadFields
        form={form}
        subjectHelp="A few words, like “Printing a document”."
        messageHelp="What were you trying to do, and what happened?"
      />
      <Field
        label="Screenshot (optional)"
        help="Only you and the band office can see it.">
        <ScreenshotUpload screenshot={screenshot} />
        {!screenshot.upload && (
          <Button
            variant="secondary"
            icon="image-plus"
            label="Add a screenshot"
            onPress={screenshot.pickImage}
          />
        )}
      </Field>
    </Screen>
  );
};

export default NewTicketScreen;
