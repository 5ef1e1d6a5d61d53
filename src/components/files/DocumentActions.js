import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {useFileActions} from '../../hooks/useFileActions';
import Button from '../Button';

// Below this window width, at normal text size, only the labels fit one row.
const MIN_WIDTH_FOR_ICONS = 360;

/** Download, Share and Print. They wait until localPath is known. */
const DocumentActions = ({file, title, localPath, canPrint}) => {
  const styles = useStyles(createStyles);
  const {fontScale} = useTheme();
  const {width} = useWindowDimensions();
  const {isDownloaded, downloadFile, shareFile, printFile} = useFileActions({
    file,
    title,
    localPath,
  });
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  const actions = [
    {
      label: isDownloaded ? 'Saved' : 'Download',
      icon: isDownloaded ? 'check' : 'download',
      onPress: downloadFile,
    },
    {label: 'Share', icon: 'share-variant', onPress: shareFile},
    {label: 'Print', icon: 'printer', onPress: printFile, disabled: !canPrint},
  ];

  return (
    <View style={styles.row}>
      {actions.map(({label, icon, onPress, disabled}, index) => (
        <Button
          key={index}
          variant="secondary"
          label={label}
          icon={hasIcons ? icon : undefined}
          disabled={!localPath || disabled}
          onPress={onPress}
          style={styles.button}
        />
      ))}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm},
    button: {flexGrow: 1},
  });

export default DocumentActions;
