import {PDFDocument, PDFHexString} from 'pdf-lib';
import {createPdfFile, createPhotoFile} from '../../dev/seed/sampleFiles';
import {createConsentFile} from '../support/documents';
import {
  createDamagedPdfFile,
  openAttachment,
  openPhotos,
  openPostWithAttachment,
} from '../support/files';
import {setOnline} from '../support/phone';
import {addPhoto, attachFile} from '../support/posts';

// A viewer asks for a password when the empty one does not match the hash in U.
const createProtectedPdfFile = async () => {
  const file = await createPdfFile({name: 'Benefits statement.pdf'});
  const pdf = await PDFDocument.load(file.buffer);
  const hash = PDFHexString.of('00'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.register(
    pdf.context.obj({Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash}),
  );
  const content = await pdf.save({useObjectStreams: false});
  return {...file, buffer: Buffer.from(content)};
};

/** `prepare(page)` runs before the attachment is opened. */
const createDocumentScene = (name, {createFile, prepare, expectedText}) => ({
  name,
  open: async fixtures => {
    const file = await (createFile ?? createConsentFile)();
    const {page, attachmentRow} = await openPostWithAttachment(fixtures, file);
    await prepare?.(page);
    await attachmentRow.click();
    await page.getByText(expectedText).waitFor();
    return page;
  },
});

const createComposeScene = (name, interact) => ({
  name,
  open: async ({admin, openApp}) => {
    const page = await openApp({account: admin, route: '/admin/compose'});
    await interact(page);
    return page;
  },
});

const respondWithStatus = status => page =>
  page.route('**/files/*', route => route.fulfill({status}));

export default [
  createDocumentScene('pdf', {expectedText: 'Page 1 of 2'}),
  createDocumentScene('pdf-loading', {
    prepare: page => page.route('**/files/*', () => {}),
    expectedText: 'Opening',
  }),
  createDocumentScene('pdf-offline', {
    prepare: page => setOnline(page, false),
    expectedText: 'isn’t on your phone yet',
  }),
  createDocumentScene('pdf-error', {
    prepare: respondWithStatus(503),
    expectedText: 'couldn’t load this',
  }),
  createDocumentScene('pdf-removed', {
    prepare: respondWithStatus(404),
    expectedText: 'no longer available',
  }),
  createDocumentScene('pdf-damaged', {
    createFile: () => createDamagedPdfFile(48_000),
    expectedText: 'is damaged',
  }),
  createDocumentScene('pdf-password', {
    createFile: createProtectedPdfFile,
    expectedText: 'has a password',
  }),
  {
    name: 'jpeg-downloaded',
    open: async fixtures => {
      const name = 'ᐊᓂᔑᓈᐯ salmon ceremony poster for the community hall.jpg';
      const file = await createPhotoFile({name});
      const page = await openAttachment(fixtures, file);
      await page.getByRole('button', {name: 'Download'}).click();
      await page.getByText('Saved on this phone').waitFor();
      return page;
    },
  },
  {
    name: 'image-viewer',
    open: async fixtures =>
      openPhotos(fixtures, [await createPhotoFile(), await createPhotoFile()]),
  },
  createComposeScene('source-sheet', async page => {
    await page.getByRole('button', {name: 'Add a photo'}).click();
    await page.getByRole('button', {name: 'Take a photo'}).waitFor();
  }),
  createComposeScene('camera-denied', async page => {
    await page.evaluate(() =>
      window.previewControls.setPermission('camera', 'denied'),
    );
    await page.getByRole('button', {name: 'Add a photo'}).click();
    await page.getByRole('button', {name: 'Take a photo'}).click();
    await page.getByText('Allow camera access in settings').waitFor();
  }),
  createComposeScene('file-too-large', async page => {
    await attachFile(page, createDamagedPdfFile(11_000_000));
    await page.getByText('larger than 10 MB').waitFor();
  }),
  createComposeScene('uploads', async page => {
    await addPhoto(page, await createPhotoFile());
    await page.getByText('Uploaded').waitFor();
    await page.route('**/files', route =>
      route.fulfill({status: 503, json: {code: 'storage_unavailable'}}),
    );
    await attachFile(page, await createConsentFile());
    await page.getByText('Not uploaded').waitFor();
    await page.route('**/files', () => {});
    await attachFile(page, await createPdfFile());
    await page.getByLabel('Uploading Agenda.pdf').scrollIntoViewIfNeeded();
  }),
];
