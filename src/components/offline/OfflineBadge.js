import {useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import Badge from '../Badge';
import IconTile from '../IconTile';

// Below this window width, at normal text size, the label leaves
// the title too narrow.
const MIN_WIDTH_FOR_LABEL = 360;
const ICON_PROPS = {icon: 'cloud-off-outline', tone: 'warning'};

const OfflineBadge = ({isBesideActions}) => {
  const {fontScale, spacing} = useTheme();
  const {width} = useWindowDimensions();

  if (isBesideActions && width / fontScale < MIN_WIDTH_FOR_LABEL) {
    return (
      <View accessible role="img" aria-label="Offline">
        <IconTile {...ICON_PROPS} />
      </View>
    );
  }
  return (
    <View style={!isBesideActions && {paddingRight: spacing.md}}>
      <Badge label="Offline" {...ICON_PROPS} />
    </View>
  );
};

export default OfflineBadge;
