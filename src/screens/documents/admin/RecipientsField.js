import Field from '../../../components/inputs/Field';
import GroupChips from '../../../components/inputs/GroupChips';
import OptionGroup from '../../../components/inputs/OptionGroup';
import PeoplePicker from '../../../components/people/PeoplePicker';
import {RECIPIENT_SCOPES} from './sendValues';

/** value and onChange use {scope, groupIds, people}. */
const RecipientsField = ({isCorrectedVersion, value, onChange, error}) => {
  const isChoosing = value.scope === 'chosen';

  return (
    <>
      {isCorrectedVersion && (
        <OptionGroup
          label="Send to"
          help="For these people it replaces the earlier version. Earlier answers are kept."
          options={RECIPIENT_SCOPES}
          value={value.scope}
          onChange={scope => onChange({...value, scope})}
          error={isChoosing ? undefined : error}
        />
      )}
      {isChoosing && (
        <>
          <Field
            label="Send to groups"
            help="Each person gets the document once.">
            <GroupChips
              groupIds={value.groupIds}
              onChange={groupIds => onChange({...value, groupIds})}
            />
          </Field>
          <PeoplePicker
            label="People"
            value={value.people}
            onChange={people => onChange({...value, people})}
            error={error}
          />
        </>
      )}
    </>
  );
};

export default RecipientsField;
