import {getFileName} from './filePaths';
import ServiceError from './ServiceError';

const CSV_MIME = 'text/csv';
const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
// Android's document providers disagree on the type of a CSV file.
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME,
  CSV_MIME,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  // Windows gives this type to CSV files too. For a real .xls file, the server
  // explains how to convert it.
  'application/vnd.ms-excel',
];

const SIGNATURE_LENGTH = 8;
const SIGNATURES = [
  {prefix: '%PDF-', mime: 'application/pdf'},
  {prefix: '\xFF\xD8\xFF', mime: 'image/jpeg'},
  {prefix: '\x89PNG', mime: 'image/png'},
  {prefix: 'PK\x03\x04', mime: XLSX_MIME},
];

/** The system's file browser, over react-native-fs. */
const createDocumentPicker = (fileSystem, files) => {
  const detectMime = async ({path, sizeBytes}) => {
    // Android rejects a read of an empty file.
    if (sizeBytes === 0) {
      return undefined;
    }
    const header = await fileSystem.read(
      files.getAbsolutePath(path),
      SIGNATURE_LENGTH,
      0,
      'ascii',
    );
    return SIGNATURES.find(({prefix}) => header.startsWith(prefix))?.mime;
  };

  const pickFile = async mimeTypes => {
    const [uri] = await fileSystem.pickFile({mimeTypes});
    if (!uri) {
      return null;
    }
    // `uri` is opaque. With the react-native-fs patch, `originalFilepath` ends
    // with the name that the user sees.
    const {originalFilepath} = await fileSystem.stat(uri);
    const path = files.createTemporaryPath(getFileName(originalFilepath));
    await files.importFile(uri, path);
    const {name, sizeBytes} = await files.getFileInfo(path);
    return {path, name, mime: await detectMime({path, sizeBytes}), sizeBytes};
  };

  const pickDocument = async ({mimeTypes = DOCUMENT_MIME_TYPES} = {}) => {
    const file = await pickFile(mimeTypes);
    if (file && !mimeTypes.includes(file.mime)) {
      await files.removePath(file.path);
      throw new ServiceError(
        'unsupported_file_type',
        `content of the picked file is not one of ${mimeTypes.join(', ')}`,
      );
    }
    return file;
  };

  const pickSpreadsheet = async () => {
    const file = await pickFile(SPREADSHEET_MIME_TYPES);
    return file && {...file, mime: file.mime ?? CSV_MIME};
  };

  return {pickDocument, pickSpreadsheet};
};

export default createDocumentPicker;
