const FILE_NAME = 'Signature.png';

/**
 * @typedef {object} LocalSignature
 * @property {{path: string, name: string, mime: string, sizeBytes: number}} localFile
 * @property {string} signedAt
 * @property {'drawn' | 'typed'} method
 */

/**
 * Renders `svgInstance` to a temporary PNG file.
 *
 * @returns {Promise<LocalSignature>}
 */
export const exportSignature = async (
  {svgExport, files},
  svgInstance,
  method,
) => {
  const signedAt = new Date().toISOString();
  const path = files.createTemporaryPath(FILE_NAME);
  await files.writeBase64(path, await svgExport.exportPng(svgInstance));
  const {sizeBytes} = await files.getFileInfo(path);

  return {
    localFile: {path, name: FILE_NAME, mime: 'image/png', sizeBytes},
    signedAt,
    method,
  };
};
