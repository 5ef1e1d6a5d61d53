import {AccessibilityInfo} from 'react-native';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/lists/ListRow';

const TEXT_SCALES = [1, 1.15, 1.3, 1.5, 1.75, 2];

const formatScale = scale => `${Math.round(scale * 100)}%`;

/** Two buttons, which are easier to hit than a slider. */
const TextSizeRow = ({value, onChange}) => {
  const smallerScale = TEXT_SCALES.findLast(scale => scale < value);
  const largerScale = TEXT_SCALES.find(scale => scale > value);

  const handleChange = scale => {
    onChange(scale);
    AccessibilityInfo.announceForAccessibility(
      `Text size ${formatScale(scale)}`,
    );
  };

  return (
    <ListRow
      icon="format-size"
      tone="purple"
      title="Text size"
      subtitle={formatScale(value)}
      action={
        <>
          <IconButton
            icon="minus"
            tone="info"
            label="Smaller text"
            disabled={!smallerScale}
            onPress={() => handleChange(smallerScale)}
          />
          <IconButton
            icon="plus"
            tone="info"
            label="Larger text"
            disabled={!largerScale}
            onPress={() => handleChange(largerScale)}
          />
        </>
      }
    />
  );
};

export default TextSizeRow;
