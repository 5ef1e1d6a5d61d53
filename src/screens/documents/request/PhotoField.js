import AddFileButton from '../../../components/forms/AddFileButton';
import Attachment from '../../../components/forms/Attachment';
import Field from '../../../components/inputs/Field';

/** value and onChange use a local file, which the offline queue uploads. */
const PhotoField = ({value, onChange}) => (
  <Field label="Photo (optional)">
    {value ? (
      <Attachment
        attachment={{localFile: value}}
        onRemove={() => onChange(null)}
      />
    ) : (
      <AddFileButton
        icon="camera-outline"
        label="Add a photo"
        sources={['camera', 'library']}
        onPick={onChange}
      />
    )}
  </Field>
);

export default PhotoField;
