import {format} from 'date-fns/format';
import ServiceError from './ServiceError';

const MAX_DIMENSION_PX = 2048;
const JPEG_QUALITY = 80;
const ERROR_CODES = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
};

// The picker reports a random name for every photo.
const createPhotoName = index => {
  const timestamp = format(new Date(), 'yyyy-MM-dd HH.mm.ss');
  const suffix = index > 0 ? ` (${index + 1})` : '';
  return `Photo ${timestamp}${suffix}.jpg`;
};

/** The camera and the photo library, over image-picker and image-resizer. */
const createPhotoPicker = ({imagePicker, imageResizer, fileSystem}, files) => {
  // The resizer applies the EXIF orientation and drops the metadata, which
  // includes the location.
  const resizePhoto = uri => {
    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepMetadata = false;
    return imageResizer.createResizedImage(
      uri,
      MAX_DIMENSION_PX,
      MAX_DIMENSION_PX,
      'JPEG',
      JPEG_QUALITY,
      rotationDegrees,
      outputDirectory,
      keepMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
  };

  const importPhoto = async (asset, name) => {
    const resizedPhoto = await resizePhoto(asset.uri);
    const path = files.createTemporaryPath(name);
    await files.importFile(resizedPhoto.path, path);
    // Both libraries leave a copy that sign-out would not remove.
    await fileSystem.unlink(resizedPhoto.path);
    await fileSystem.unlink(decodeURIComponent(asset.uri));
    return {path, name, mime: 'image/jpeg', sizeBytes: resizedPhoto.size};
  };

  const importPhotos = async ({assets = [], errorCode, errorMessage = ''}) => {
    if (errorCode) {
      throw new ServiceError(
        ERROR_CODES[errorCode] ?? 'picker_failed',
        `image picker failed with errorCode "${errorCode}" ${errorMessage}`,
      );
    }
    // One at a time, because a decoded photo takes tens of megabytes.
    const photos = [];
    for (const [index, asset] of assets.entries()) {
      photos.push(await importPhoto(asset, createPhotoName(index)));
    }
    return photos;
  };

  const takePhoto = async () => {
    const response = await imagePicker.launchCamera({mediaType: 'photo'});
    const [photo = null] = await importPhotos(response);
    return photo;
  };

  const pickPhotos = async ({maxCount = 1} = {}) => {
    const response = await imagePicker.launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    // Android's fallback picker ignores `selectionLimit`.
    const assets = response.assets?.slice(0, maxCount);
    return importPhotos({...response, assets});
  };

  return {takePhoto, pickPhotos};
};

export default createPhotoPicker;
