import {startOfToday} from 'date-fns/startOfToday';
import {useForm} from 'react-hook-form';
import Button from '../../components/Button';
import FormDateTimeField from '../../components/inputs/FormDateTimeField';
import Sheet from '../../components/modals/Sheet';
import {useActionAfterClose} from '../../hooks/useActionAfterClose';
import {PUBLISH_AT_RULES} from './postRules';

/** onSchedule runs after the sheet has closed, so it may open a dialog. */
const ScheduleSheet = ({isVisible, initialPublishAt, onSchedule, onClose}) => {
  const {control, handleSubmit} = useForm({
    defaultValues: {publishAt: initialPublishAt},
  });
  const {closeWithAction, runPendingAction} = useActionAfterClose(onClose);

  const handleSchedule = handleSubmit(({publishAt}) =>
    closeWithAction(() => onSchedule(publishAt)),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Schedule"
      onClose={onClose}
      onClosed={runPendingAction}
      footer={
        <Button
          label="Schedule post"
          icon="clock-outline"
          onPress={handleSchedule}
        />
      }>
      <FormDateTimeField
        control={control}
        name="publishAt"
        label="Publish on"
        help="The post goes out by itself, even if this phone is off."
        rules={PUBLISH_AT_RULES}
        minimumDate={startOfToday()}
      />
    </Sheet>
  );
};

export default ScheduleSheet;
