// File systems allow 255 bytes. The margin covers iOS, which stores accented
// letters in decomposed form.
const MAX_FILE_NAME_BYTES = 200;
const RESERVED_CHARACTERS = '/\\:*?"<>|';
const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

const countUtf8Bytes = text => new TextEncoder().encode(text).length;

const truncateToBytes = (text, maxBytes) => {
  let prefix = '';
  for (const character of text) {
    if (countUtf8Bytes(prefix + character) > maxBytes) {
      break;
    }
    prefix += character;
  }
  return prefix;
};

const replaceReservedCharacter = character =>
  character < ' ' || RESERVED_CHARACTERS.includes(character) ? '_' : character;

/** Returns `name` as one valid path segment, keeping its extension. */
export const sanitizeFileName = name => {
  const validName = Array.from(name.normalize('NFC'), replaceReservedCharacter)
    .join('')
    .trim();
  const [extension] = validName.match(EXTENSION_PATTERN) ?? [''];
  const stem = validName.replace(EXTENSION_PATTERN, '').replace(/^\.+/, '');
  const maxStemBytes = MAX_FILE_NAME_BYTES - extension.length;
  return truncateToBytes(stem || 'file', maxStemBytes) + extension;
};

export const getFileName = path => path.slice(path.lastIndexOf('/') + 1);

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

export const buildFileUri = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
