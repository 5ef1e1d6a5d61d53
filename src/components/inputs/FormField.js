import {useController} from 'react-hook-form';

/** Binds a component with value, onChange and error props to react-hook-form. */
const FormField = ({
  component: Component,
  control,
  name,
  rules,
  ...fieldProps
}) => {
  const {field, fieldState} = useController({control, name, rules});

  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormField;
