import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getCardStyle} from '../../theme/commonStyles';
import IconButton from '../IconButton';

/** The buttons of a useZoom result, over the bottom corner of the parent. */
const ZoomControls = ({zoom}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.controls}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={!zoom.canZoomOut}
        onPress={zoom.zoomOut}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        disabled={!zoom.canZoomIn}
        onPress={zoom.zoomIn}
      />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    controls: {
      ...getCardStyle(theme),
      position: 'absolute',
      right: theme.spacing.sm,
      bottom: theme.spacing.sm,
      flexDirection: 'row',
      paddingHorizontal: theme.spacing.xs,
      borderRadius: theme.radius.pill,
    },
  });

export default ZoomControls;
