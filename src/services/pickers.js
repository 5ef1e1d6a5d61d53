import createDocumentPicker from './documentPicker';
import createPhotoPicker from './photoPicker';
import ServiceError from './ServiceError';

const withServiceError = pick => async options => {
  try {
    return await pick(options);
  } catch (cause) {
    throw cause instanceof ServiceError
      ? cause
      : new ServiceError('picker_failed', 'picked file is unreadable', {cause});
  }
};

/** Lets the user choose files. Each result is a copy in a temporary path. */
const createPickersService = (modules, files) => {
  const photoPicker = createPhotoPicker(modules, files);
  const documentPicker = createDocumentPicker(modules.fileSystem, files);

  return {
    takePhoto: withServiceError(photoPicker.takePhoto),
    pickPhotos: withServiceError(photoPicker.pickPhotos),
    pickDocument: withServiceError(documentPicker.pickDocument),
    pickSpreadsheet: withServiceError(documentPicker.pickSpreadsheet),
  };
};

export default createPickersService;
