import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {useCachedFile} from '../../hooks/useCachedFile';
import Icon from '../Icon';

const CachedImage = ({path, variant, resizeMode}) => {
  const styles = useStyles(createStyles);
  const {uri, error} = useCachedFile(path, {variant});
  const [failedUri, setFailedUri] = useState(null);

  if (uri && uri !== failedUri) {
    return (
      <Image
        source={{uri}}
        resizeMode={resizeMode}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onError={() => setFailedUri(uri)}
        style={styles.image}
      />
    );
  }
  if (variant === 'original') {
    return (
      <CachedImage path={path} variant="thumbnail" resizeMode={resizeMode} />
    );
  }
  const hasFailed = Boolean(error) || uri === failedUri;
  return (
    <Icon
      name={hasFailed ? 'image-off-outline' : 'image-outline'}
      size={28}
      color={hasFailed ? 'textSecondary' : 'inputBorder'}
    />
  );
};

/**
 * The image at the server path `path`, sized by `style`. The thumbnail shows
 * until the original has arrived. Without accessibilityLabel it is decorative.
 */
const ServerImage = ({
  path,
  variant = 'original',
  resizeMode = 'cover',
  accessibilityLabel,
  style,
}) => {
  const styles = useStyles(createStyles);
  const accessibilityProps = accessibilityLabel
    ? {accessible: true, role: 'img', 'aria-label': accessibilityLabel}
    : {'aria-hidden': true};

  return (
    <View style={[styles.frame, style]} {...accessibilityProps}>
      <CachedImage path={path} variant={variant} resizeMode={resizeMode} />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: theme.colors.surfaceVariant,
    },
    image: {position: 'absolute', width: '100%', height: '100%'},
  });

export default ServerImage;
