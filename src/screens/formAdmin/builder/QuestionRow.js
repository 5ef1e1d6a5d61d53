import {useWindowDimensions} from 'react-native';
import Badge from '../../../components/Badge';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/lists/ListRow';
import {useTheme} from '../../../context/ThemeContext';
import {joinDetails} from '../../../utils/text';
import {resolveCondition} from './conditions';
import {getFieldError} from './fieldRules';
import {getFieldType} from './fieldTypes';

// Below this width, in points at 100% text, the icon leaves the label too little room.
const MIN_WIDTH_FOR_ICON = 350;

const describeCondition = (fields, index) => {
  const {showIf} = fields[index];
  const condition = resolveCondition(showIf, fields.slice(0, index));
  if (condition) {
    return `Only if “${condition.sourceLabel}” is “${condition.valueLabel}”`;
  }
  const sourceIndex = fields.findIndex(({key}) => key === showIf.key);
  return sourceIndex > index
    ? `Must come after question ${sourceIndex + 1}`
    : 'Choose the answer that it depends on';
};

/** `onMove` receives -1 for up and 1 for down. */
const QuestionRow = ({fields, index, onPress, onMove}) => {
  const {fontScale} = useTheme();
  const hasIcon = useWindowDimensions().width / fontScale >= MIN_WIDTH_FOR_ICON;
  const field = fields[index];
  const fieldType = getFieldType(field.type);
  const label = field.label || 'Untitled question';

  return (
    <ListRow
      title={`${index + 1}. ${label}`}
      subtitle={joinDetails(
        fieldType.label,
        field.required && 'Required',
        field.showIf && describeCondition(fields, index),
      )}
      icon={hasIcon ? fieldType.icon : undefined}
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
