import FormDateField from '../../components/inputs/FormDateField';

const JobFields = ({control}) => (
  <FormDateField
    control={control}
    name="jobClosesAt"
    label="Closing date (optional)"
    help="People can apply until the end of that day."
    placeholder="Open until filled"
    isClearable
  />
);

export default JobFields;
