import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {ThemeProvider, useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFileMetadata} from '../../hooks/useFileMetadata';
import ImagePage from './ImagePage';
import ShareImageButton from './ShareImageButton';

const ImageViewerScreen = ({route}) => {
  const {paths, initialIndex = 0, title = 'Photo'} = route.params;
  const {textScale} = useTheme();
  const [index, setIndex] = useState(initialIndex);
  const {data: file} = useFileMetadata(paths[index]);
  const position = `${index + 1} of ${paths.length}`;
  const photoLabel = `Photo ${position}`;
  useAnnouncement(photoLabel);

  const hasImageAtOffset = offset => Boolean(paths[index + offset]);

  const moveByOffset = offset => {
    if (hasImageAtOffset(offset)) {
      setIndex(index + offset);
    }
  };

  const pager = (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        tone="neutral"
        label="Previous photo"
        disabled={!hasImageAtOffset(-1)}
        onPress={() => moveByOffset(-1)}
      />
      <AppText variant="bodyStrong">{position}</AppText>
      <IconButton
        icon="chevron-right"
        tone="neutral"
        label="Next photo"
        disabled={!hasImageAtOffset(1)}
        onPress={() => moveByOffset(1)}
      />
    </View>
  );

  return (
    <ThemeProvider themePreference="dark" textScale={textScale}>
      <Screen
        title={title}
        actions={file && <ShareImageButton file={file} />}
        footer={paths.length > 1 && pager}>
        <ImagePage
          key={index}
          path={paths[index]}
          label={photoLabel}
          onSwipe={moveByOffset}
        />
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default ImageViewerScreen;
