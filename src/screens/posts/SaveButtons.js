import {useState} from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import {hasBeenPublished} from './postValues';
import ScheduleSheet from './ScheduleSheet';

/** `submission` is the result of usePostSubmission. */
const SaveButtons = ({form, item, isAlert, submission}) => {
  const {submitPost, savingStatus, errorMessage} = submission;
  const [isScheduling, setIsScheduling] = useState(false);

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

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {hasBeenPublished(item) ? (
        <Button label="Save changes" {...getButtonProps(item.status)} />
      ) : (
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
      )}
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
