import IconButton from '../../../components/IconButton';
import {TICKET_REPLY_OPERATION} from '../../../queue/operations/supportOperations';
import MessageComposer from '../thread/MessageComposer';
import {useMessageDraft} from '../thread/useMessageDraft';
import ScreenshotUpload from './ScreenshotUpload';
import {useScreenshot} from './useScreenshot';

const TicketComposer = ({ticket}) => {
  const {draft, updateDraft, sendDraft} = useMessageDraft(
    TICKET_REPLY_OPERATION,
    ticket,
  );
  const screenshot = useScreenshot({
    initialPath: draft.imagePath,
    onChange: imagePath => updateDraft({imagePath}),
  });
  const hasContent = draft.text.trim() !== '' || Boolean(screenshot.upload);

  const handleSend = async () => {
    if (await sendDraft(screenshot.queueFiles)) {
      screenshot.resetUploads();
    }
  };

  return (
    <>
      <ScreenshotUpload screenshot={screenshot} />
      <MessageComposer
        label="Write a reply"
        text={draft.text}
        canSend={hasContent && !screenshot.isRejected}
        leading={
          <IconButton
            icon="image-plus"
            color="link"
            label={
              screenshot.upload ? 'Replace the screenshot' : 'Add a screenshot'
            }
            onPress={screenshot.pickImage}
          />
        }
        onChangeText={text => updateDraft({text})}
        onSend={handleSend}
      />
    </>
  );
};

export default TicketComposer;
