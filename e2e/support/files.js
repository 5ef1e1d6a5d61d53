import {publishItem} from './posts';

/** Publishes `file` as a public attachment, and opens its post as a visitor. */
export const openPostWithAttachment = async ({admin, openApp}, file) => {
  const attachment = await admin.upload(file);
  const item = await publishItem(admin, {attachmentIds: [attachment.id]});
  const page = await openApp({route: `/items/${item.id}`});
  const attachmentRow = page.getByRole('button', {name: file.name});
  await attachmentRow.waitFor();
  return {page, attachmentRow};
};

/** Opens `file` in a visitor's document viewer. */
export const openAttachment = async (fixtures, file) => {
  const {page, attachmentRow} = await openPostWithAttachment(fixtures, file);
  await attachmentRow.click();
  return page;
};

/** Opens the first of `files` in a visitor's image viewer. */
export const openPhotos = async ({admin, openApp}, files) => {
  const photos = await Promise.all(files.map(admin.upload));
  const item = await publishItem(admin, {
    title: 'Winter wellness gathering',
    imagePaths: photos.map(photo => photo.path),
  });
  const page = await openApp({route: `/items/${item.id}`});
  await page.getByRole('button', {name: 'Open photo 1'}).click();
  await page.getByRole('button', {name: 'Zoom in'}).waitFor();
  return page;
};

/** Returns a file that starts as a PDF does, and that no viewer can open. */
export const createDamagedPdfFile = sizeBytes => ({
  name: 'Housing plan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes)),
});
