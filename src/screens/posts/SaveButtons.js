import {useState} from 'react';
import {Keyboard} from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {hasBeenPublished} from './postValues';
import ScheduleSheet from './ScheduleSheet';

/** `submission` is the result of usePostSubmission. */
const SaveButtons = ({form, item, isAlert, submission}) => {
  const {submitPost, savingStatus, errorMessage} = submission;
  const [isScheduling, setIsScheduling] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();

  const getButtonProps = status => ({
    isLoading: savingStatus === status,
    disabled: savingStatus !== null && savingStatus !== status,
    onPress: () =>
      status === 'scheduled' ? setIsScheduling(true) : submitPost(status),
  });

  const handleSchedule = publishAt => {
    form.setValue('publishAt', publishAt);
    submitPost('scheduled');
  };

  const renderButtons = () => {
    // The buttons can take three rows, and the keyboard hides the audience that they publish to.
    if (isKeyboardVisible) {
      return (
        <Button variant="secondary" label="Done" onPress={Keyboard.dismiss} />
      );
    }
    if (hasBeenPublished(item)) {
      return <Button label="Save changes" {...getButtonProps(item.status)} />;
    }
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label="Save draft"
          {...getButtonProps('draft')}
        />
        <Button
          variant="secondary"
          label="Schedule"
          {...getButtonProps('scheduled')}
        />
        <Button
          variant={isAlert ? 'destructive' : 'primary'}
          label={isAlert ? 'Send alert' : 'Publish'}
          {...getButtonProps('published')}
        />
      </ButtonRow>
    );
  };

  return (
    <>
      {errorMessage && !isKeyboardVisible && (
        <Notice tone="danger" message={errorMessage} />
      )}
      {renderButtons()}
      <ScheduleSheet
        isVisible={isScheduling}
        initialPublishAt={form.getValues('publishAt')}
        onSchedule={handleSchedule}
        onClose={() => setIsScheduling(false)}
      />
    </>
  );
};

export default SaveButtons;
