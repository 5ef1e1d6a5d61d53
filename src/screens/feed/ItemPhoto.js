import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ServerImage from '../../components/files/ServerImage';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';

/** The item's image at index, which opens the viewer when pressed. */
const ItemPhoto = ({item, index, style}) => {
  const navigation = useNavigation();
  const {imagePaths, title} = item;
  const isCover = index === 0;

  const handlePress = () =>
    navigation.navigate('ImageViewer', {
      paths: imagePaths,
      initialIndex: index,
      title,
    });

  return (
    <Touchable
      aria-label={`Open photo ${index + 1} of ${imagePaths.length}`}
      onPress={handlePress}
      style={[styles.frame, style]}>
      <ServerImage
        path={imagePaths[index]}
        variant={isCover ? 'original' : 'thumbnail'}
        style={StyleSheet.absoluteFill}
      />
      {isCover && (
        <View style={styles.zoomIcon}>
          <IconTile icon="magnify-plus-outline" tone="neutral" />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  zoomIcon: {position: 'absolute', right: 12, bottom: 12},
});

export default ItemPhoto;
