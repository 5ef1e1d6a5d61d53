import {useState} from 'react';
import {useController} from 'react-hook-form';
import ChipGroup from '../../../components/inputs/ChipGroup';
import DateTimeField from '../../../components/inputs/DateTimeField';
import {formatDateTime} from '../../../utils/dates';
import {createExtensionRules, listExtensionOptions} from './extension';

const ExtensionFields = ({control, currentExpiresAt}) => {
  const [options] = useState(() => listExtensionOptions(currentExpiresAt));
  const {field, fieldState} = useController({
    control,
    name: 'expiresAt',
    defaultValue: options[0].value,
    rules: createExtensionRules(currentExpiresAt),
  });

  return (
    <>
      <DateTimeField
        label="Pinned until"
        help={`Instead of ${formatDateTime(currentExpiresAt)}`}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ChipGroup
        label="Extend by"
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};

export default ExtensionFields;
