import {useWatch} from 'react-hook-form';
import FormDateTimeField from '../../components/inputs/FormDateTimeField';
import FormSwitchRow from '../../components/inputs/FormSwitchRow';
import ListSection from '../../components/lists/ListSection';
import {useRecipientCount} from '../../hooks/useAdminItems';
import {formatPeopleCount} from '../../utils/people';
import {createExpiresAtRules} from './postRules';
import {getNotifyFieldName, hasBeenPublished} from './postValues';

const DeliveryFields = ({form, item}) => {
  const {control} = form;
  const [audience, groupIds, isEmergency] = useWatch({
    control,
    name: ['audience', 'groupIds', 'isEmergency'],
  });
  const {data: recipientCount} = useRecipientCount({audience, groupIds});
  const recipients =
    recipientCount === undefined
      ? 'everyone who can see this'
      : formatPeopleCount(recipientCount);
  const isPublished = hasBeenPublished(item);
  const notifyFieldName = getNotifyFieldName(item);
  const publishedExpiresAt = isPublished ? item.expiresAt : undefined;

  const handleEmergencyChange = event => {
    if (event.target.value) {
      form.setValue(notifyFieldName, true);
    }
  };

  return (
    <>
      <ListSection>
        {item?.status !== 'archived' && (
          <FormSwitchRow
            control={control}
            name={notifyFieldName}
            title={isPublished ? 'Notify again' : 'Notify'}
            subtitle={`Goes to ${recipients}`}
            icon="bell-ring"
          />
        )}
        <FormSwitchRow
          control={control}
          name="isEmergency"
          rules={{onChange: handleEmergencyChange}}
          title="Emergency"
          subtitle="Pins the post at the top of the feed"
          icon="alert"
          tone="danger"
        />
        {isEmergency && (
          <FormSwitchRow
            control={control}
            name="checkInRequested"
            title="Ask people to check in"
            subtitle="They answer “I’m safe” or “I need help”"
            icon="account-check"
            tone="success"
          />
        )}
      </ListSection>
      {isEmergency && (
        <FormDateTimeField
          control={control}
          name="expiresAt"
          label="Pinned until"
          placeholder="72 hours after it goes out"
          rules={createExpiresAtRules(publishedExpiresAt)}
          isClearable={!publishedExpiresAt}
        />
      )}
    </>
  );
};

export default DeliveryFields;
