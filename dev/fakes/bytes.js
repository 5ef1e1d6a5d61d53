const decodeLatin1 = bytes =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

/** Converts UTF-8 text or any array of bytes to a Uint8Array. */
export const convertToBytes = content =>
  typeof content === 'string'
    ? new TextEncoder().encode(content)
    : Uint8Array.from(content);

/** Converts a string in one of react-native-fs's encodings to bytes. */
export const parseBytes = (content, encoding) =>
  encoding === 'base64'
    ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
    : convertToBytes(content);

/** Converts bytes to a string in one of react-native-fs's encodings. */
export const formatBytes = (bytes, encoding) => {
  if (encoding === 'utf8') {
    return new TextDecoder('utf-8', {ignoreBOM: true}).decode(bytes);
  }
  const latin1 = decodeLatin1(bytes);
  return encoding === 'base64' ? btoa(latin1) : latin1;
};
