import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import ServerImage from '../../../components/files/ServerImage';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {getCardStyle} from '../../../theme/commonStyles';

const IMAGE_SIZE = 168;

/** @param {{message: import('./messageRows').MessageRow}} props */
const MessageBubble = ({message}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const {text, imagePath, caption, isOwn, entry} = message;

  const handleImagePress = () =>
    navigation.navigate('ImageViewer', {
      paths: [imagePath],
      title: 'Screenshot',
    });

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {imagePath && (
        <Touchable aria-label="Open screenshot" onPress={handleImagePress}>
          <ServerImage
            path={imagePath}
            variant="thumbnail"
            style={styles.image}
          />
        </Touchable>
      )}
      {!imagePath && entry?.files.image && (
        <Badge icon="image-outline" label="Screenshot attached" />
      )}
      {text !== '' && (
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
          ]}>
          <AppText selectable color={isOwn ? 'onPrimary' : 'text'}>
            {text}
          </AppText>
        </View>
      )}
      {caption !== '' && (
        <AppText variant="caption" color={entry && 'teal'}>
          {caption}
        </AppText>
      )}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    message: {alignItems: 'flex-start', gap: theme.spacing.xs},
    ownMessage: {alignItems: 'flex-end'},
    image: {...getCardStyle(theme), width: IMAGE_SIZE, height: IMAGE_SIZE},
    bubble: {
      ...getCardStyle(theme),
      maxWidth: theme.isLargeText ? '94%' : '82%',
      paddingHorizontal: 14,
      paddingVertical: theme.spacing.sm,
      borderRadius: 18,
    },
    otherBubble: {borderBottomLeftRadius: theme.spacing.xs},
    ownBubble: {
      borderBottomRightRadius: theme.spacing.xs,
      borderColor: theme.colors.primary,
      backgroundColor: theme.colors.primary,
    },
  });

export default MessageBubble;
