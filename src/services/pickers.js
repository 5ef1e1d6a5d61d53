import createDocumentPicker from './documentPicker';
import createPhotoPicker from './photoPicker';
import ServiceError from './ServiceError';

const mapPickerErrors = pick => async options => {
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
    takePhoto: mapPickerErrors(photoPicker.takePhoto),
    pickPhotos: mapPickerErrors(photoPicker.pickPhotos),
    pickDocument: mapPickerErrors(documentPicker.pickDocument),
    pickSpreadsheet: mapPickerErrors(documentPicker.pickSpreadsheet),
  };
};

export default createPickersService;
