import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import ServerImage from '../../components/files/ServerImage';
import Touchable from '../../components/Touchable';

/** The item's image at index, which opens the viewer when pressed. */
const ItemPhoto = ({item, index, variant, style}) => {
  const navigation = useNavigation();
  const {imagePaths, title} = item;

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
        variant={variant}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});

export default ItemPhoto;
