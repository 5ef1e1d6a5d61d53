import Badge from '../../../components/Badge';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import {useTheme} from '../../../context/ThemeContext';
import {joinDetails} from '../../../utils/text';
import {resolveCondition} from './conditions';
import {getFieldError} from './fieldRules';
import {getFieldType} from './fieldTypes';

const describeCondition = (fields, index) => {
  const {showIf} = fields[index];
  const condition = showIf && resolveCondition(showIf, fields.slice(0, index));
  return (
    condition &&
    `Only if “${condition.sourceLabel}” is “${condition.valueLabel}”`
  );
};

/** `onMove` receives -1 for up and 1 for down. */
const QuestionRow = ({fields, index, onPress, onMove}) => {
  const {isLargeText} = useTheme();
  const field = fields[index];
  const fieldType = getFieldType(field.type);
  const label = field.label || 'Untitled question';

  return (
    <ListRow
      title={`${index + 1}. ${label}`}
      subtitle={joinDetails(
        fieldType.label,
        field.required && 'Required',
        describeCondition(fields, index),
      )}
      icon={isLargeText ? undefined : fieldType.icon}
      trailing={
        getFieldError(fields, index) && (
          <Badge
            label="Not finished"
            icon="alert-circle-outline"
            tone="danger"
          />
        )
      }
      accessibilityHint="Edits this question"
      onPress={onPress}
      action={
        <>
          <IconButton
            icon="arrow-up"
            label={`Move up: ${label}`}
            color="link"
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move down: ${label}`}
            color="link"
            disabled={index === fields.length - 1}
            onPress={() => onMove(1)}
          />
        </>
      }
    />
  );
};

export default QuestionRow;
