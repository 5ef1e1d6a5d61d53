import FormTextField from '../../../components/inputs/FormTextField';
import {requireText} from '../../../utils/validation';

const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 300;

const GroupFields = ({control}) => (
  <>
    <FormTextField
      control={control}
      name="name"
      label="Group name"
      help="People see the names of their own groups."
      rules={requireText('Enter a name for the group')}
      maxLength={MAX_NAME_LENGTH}
    />
    <FormTextField
      multiline
      control={control}
      name="description"
      label="Description (optional)"
      help="Only admins see this."
      maxLength={MAX_DESCRIPTION_LENGTH}
    />
  </>
);

export default GroupFields;
