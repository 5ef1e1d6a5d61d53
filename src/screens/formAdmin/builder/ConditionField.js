import Field from '../../../components/inputs/Field';
import OptionGroup from '../../../components/inputs/OptionGroup';
import SwitchRow from '../../../components/inputs/SwitchRow';
import ListSection from '../../../components/lists/ListSection';
import {listConditionSources, listConditionValues} from './conditions';

/** Edits a field's showIf, which is null for a field that is always shown. */
const ConditionField = ({value: showIf, onChange, earlierFields, error}) => {
  const sources = listConditionSources(earlierFields);
  const source = sources.find(field => field.key === showIf?.key);
  const hasSources = sources.length > 0;

  const handleSourceChange = key => onChange({key, value: null});

  return (
    <>
      <ListSection>
        <SwitchRow
          title="Depends on an answer"
          subtitle={
            hasSources
              ? 'Shown only after a certain answer'
              : 'Needs a choice or checkbox question above this one'
          }
          value={Boolean(showIf)}
          disabled={!hasSources && !showIf}
          onValueChange={isOn =>
            isOn ? handleSourceChange(sources.at(-1).key) : onChange(null)
          }
        />
      </ListSection>
      {showIf && hasSources && (
        <OptionGroup
          label="Which question?"
          options={sources.map(field => ({
            value: field.key,
            label: `${earlierFields.indexOf(field) + 1}. ${field.label}`,
          }))}
          value={showIf.key}
          onChange={handleSourceChange}
        />
      )}
      {source && (
        <OptionGroup
          label="Which answer?"
          options={listConditionValues(source)}
          value={showIf.value}
          onChange={value => onChange({...showIf, value})}
        />
      )}
      {error && <Field error={error} />}
    </>
  );
};

export default ConditionField;
