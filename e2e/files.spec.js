import sharp from 'sharp';
import {createPdfFile, createPhotoFile} from '../dev/seed/sampleFiles';
import {
  createDamagedPdfFile,
  openAttachment,
  openPhotos,
} from './support/files';
import {expect, test} from './support/fixtures';
import {getDeviceState, setOnline} from './support/phone';
import {attachFile} from './support/posts';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const POST_TITLE = 'Housing update';

const getTitleField = page => page.getByRole('textbox', {name: 'Title'});

const startPost = async ({admin, openApp}) => {
  const page = await openApp({account: admin, route: '/admin/compose'});
  await getTitleField(page).fill(POST_TITLE);
  return page;
};

const getViewerPhoto = page => page.getByLabel('Photo 1 of 1', {exact: true});

const getPhotoScale = async page =>
  (await getViewerPhoto(page).boundingBox()).width / page.viewportSize().width;

test('acceptance check 11: on a PDF attachment, Print opens the print dialog and Share the share sheet', async ({
  admin,
  openApp,
}) => {
  const name = 'ᐊᓂᔑᓈᐯ réunion 1.pdf';
  const file = await createPdfFile({name, pageCount: 2});
  const page = await openAttachment({admin, openApp}, file);
  await expect(page.getByText('Page 1 of 2')).toBeVisible();

  await page.getByRole('button', {name: 'Print'}).click();
  await page.getByRole('button', {name: 'Share'}).click();

  await expect
    .poll(() => getDeviceState(page))
    .toMatchObject({
      printJobs: [{name}],
      shares: [{name, base64: file.buffer.toString('base64')}],
    });
});

test('a double tap zooms a photo', async ({admin, openApp}) => {
  const page = await openPhotos({admin, openApp}, [await createPhotoFile()]);

  await getViewerPhoto(page).dblclick();

  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(2);
});

test('a button zooms a photo', async ({admin, openApp}) => {
  const page = await openPhotos({admin, openApp}, [await createPhotoFile()]);

  await page.getByRole('button', {name: 'Zoom in'}).click();

  await expect.poll(() => getPhotoScale(page)).toBeCloseTo(1.5);
});

test('a 10 MB file is uploaded under its own name', async ({
  admin,
  openApp,
}) => {
  const name = 'ᐊᓂᔑᓈᐯ réunion 1.pdf';
  const page = await startPost({admin, openApp});

  await attachFile(page, {...createDamagedPdfFile(TEN_MEGABYTES), name});

  await expect(page.getByText('Uploaded · 10')).toBeVisible();
  await expect(page.getByText(name)).toBeVisible();
});

test('a file one byte over 10 MB is refused and the post is kept', async ({
  admin,
  openApp,
}) => {
  const page = await startPost({admin, openApp});

  await attachFile(page, createDamagedPdfFile(TEN_MEGABYTES + 1));

  await expect(page.getByText('larger than 10 MB')).toBeVisible();
  await page.getByRole('button', {name: 'OK'}).click();
  await expect(getTitleField(page)).toHaveValue(POST_TITLE);
});

test('text named .pdf is refused and the post is kept', async ({
  admin,
  openApp,
}) => {
  const page = await startPost({admin, openApp});

  await attachFile(page, {
    name: 'Notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });

  await expect(page.getByText('Choose a PDF or a photo')).toBeVisible();
  await page.getByRole('button', {name: 'OK'}).click();
  await expect(getTitleField(page)).toHaveValue(POST_TITLE);
});

test('an upload that failed offline succeeds on Retry', async ({
  admin,
  openApp,
}) => {
  const page = await startPost({admin, openApp});
  await setOnline(page, false);
  await attachFile(page, await createPdfFile());
  await expect(page.getByText('Not uploaded')).toBeVisible();

  await setOnline(page, true);
  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText(/^Uploaded/)).toBeVisible();
});

test('a rotated phone photo shows upright', async ({admin, openApp}) => {
  const buffer = await sharp({
    create: {width: 400, height: 200, channels: 3, background: 'teal'},
  })
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const page = await openPhotos({admin, openApp}, [
    {name: 'Rotated.jpg', mimeType: 'image/jpeg', buffer},
  ]);

  const image = getViewerPhoto(page).locator('img');

  await expect(image).toHaveJSProperty('naturalWidth', 200);
  await expect(image).toHaveJSProperty('naturalHeight', 400);
});
