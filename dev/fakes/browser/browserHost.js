import BrowserPdf from './BrowserPdf';

const objectUrlsByContent = new WeakMap();

const readBytes = async blob => new Uint8Array(await blob.arrayBuffer());

const chooseFiles = async ({mimeTypes, isMultiple}) => {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: mimeTypes.join(','),
    multiple: isMultiple,
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files, async file => ({
      name: file.name,
      content: await readBytes(file),
    })),
  );
};

// The URL is stable while the content is, so that an Image does not reload.
const createFileUri = (disk, path) => {
  if (!disk.hasEntry(path)) {
    return 'data:,';
  }
  const bytes = disk.readBytes(path);
  if (!objectUrlsByContent.has(bytes)) {
    objectUrlsByContent.set(bytes, URL.createObjectURL(new Blob([bytes])));
  }
  return objectUrlsByContent.get(bytes);
};

const download = async ({url, headers, signal}) => {
  const response = await fetch(url, {headers, signal, cache: 'no-store'});
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    content: await readBytes(response),
  };
};

// createImageBitmap applies the EXIF orientation, as the native resizer does.
const resizeImage = async (bytes, {maxWidth, maxHeight, mime, quality}) => {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxWidth / bitmap.width, maxHeight / bitmap.height);
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return readBytes(await canvas.convertToBlob({type: mime, quality}));
};

/** The browser's implementation of the `host` that createFakeModules takes. */
const browserHost = {
  chooseFiles,
  createFileUri,
  createPdfComponent: () => BrowserPdf,
  download,
  renderSvg: (svgInstance, callback) => svgInstance.toDataURL(callback),
  resizeImage,
};

export default browserHost;
