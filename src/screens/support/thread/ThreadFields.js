import FormTextField from '../../../components/inputs/FormTextField';
import {requireText} from '../../../utils/validation';
import {MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH} from './threadLimits';

/** The subject and the first message of a new ticket or admin thread. */
const ThreadFields = ({form, subjectHelp, messageHelp}) => (
  <>
    <FormTextField
      control={form.control}
      name="subject"
      label="Subject"
      help={subjectHelp}
      rules={requireText('Say what this is about')}
      maxLength={MAX_SUBJECT_LENGTH}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('text')}
    />
    <FormTextField
      multiline
      control={form.control}
      name="text"
      label="Message"
      help={messageHelp}
      rules={requireText('Write your message')}
      maxLength={MAX_MESSAGE_LENGTH}
    />
  </>
);

export default ThreadFields;
