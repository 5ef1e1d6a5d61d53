const createImagePage = (mime, base64) =>
  '<!DOCTYPE html><body style="margin: 0; text-align: center">' +
  '<img style="max-width: 100%; max-height: 98vh" ' +
  `src="data:${encodeURI(mime)};base64,${base64}"></body>`;

/** The system print dialog, over react-native-print. Cancelling resolves. */
const createPrintingService = ({print, blobUtil}, {files, device}) => {
  const printHtml = async ({html, name}) => {
    await print.print({html, jobName: name});
  };

  const printFile = async ({path, name, mime}) => {
    const filePath = files.getAbsolutePath(path);
    // Android hands the bytes of `filePath` to the spooler as a PDF.
    if (device.getPlatform() === 'android' && mime.startsWith('image/')) {
      const base64 = await blobUtil.fs.readFile(filePath, 'base64');
      await printHtml({html: createImagePage(mime, base64), name});
    } else {
      await print.print({filePath, jobName: name});
    }
  };

  return {printFile, printHtml};
};

export default createPrintingService;
