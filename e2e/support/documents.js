import {addDays} from 'date-fns/addDays';
import {
  createPdfFile,
  createPhotoFile,
  createSignatureFile,
} from '../../dev/seed/sampleFiles';
import {getDateInTimeZone} from '../../src/utils/dates';
import {getButton, signInMember} from './formFill';
import {chooseFile} from './posts';
import {drawSignature} from './signature';

export const REJECTION = {
  state: 'rejected',
  reason: 'I have arranged my own ride.',
};

export const createConsentFile = () =>
  createPdfFile({
    name: 'Travel consent.pdf',
    title: 'Consent to arrange medical travel',
    paragraphs: [
      'I allow Cedar River Health to book transport and lodging for my appointment.',
      'I may withdraw this consent at any time by contacting the health centre.',
    ],
    pageCount: 2,
  });

export const getCommunityDate = dayOffset =>
  getDateInTimeZone(addDays(new Date(), dayOffset), 'America/Vancouver');

/** Sends "Travel consent", due in a week, to the accounts `recipients`. */
export const sendDocument = async (admin, recipients, overrides) =>
  admin.post('/admin/document-requests', {
    title: 'Travel consent',
    attachmentId: (await admin.upload(await createConsentFile())).id,
    userIds: recipients.map(({user}) => user.id),
    dueAt: getCommunityDate(7),
    ...overrides,
  });

export const getRequest = async (member, sentDocument) =>
  (await member.get(`/document-requests?documentId=${sentDocument.id}`))
    .items[0];

/** Sends a signed response through the API. */
export const answerDocument = async (member, sentDocument, response) => {
  const {id} = await getRequest(member, sentDocument);
  const signature = await member.upload(await createSignatureFile());
  return member.post(`/document-requests/${id}/response`, {
    state: 'authorized',
    signaturePath: signature.path,
    ...response,
  });
};

export const createCorrection = async member => ({
  state: 'corrected',
  correctionText:
    'My name is written ᒫᕆ ᒎ, and my appointment is on March 3, not March 1.',
  correctionPath: (
    await member.upload(await createPhotoFile({name: 'Letter.jpg'}))
  ).path,
});

/** Sends a document to a member, and opens its request on their phone. */
export const openRequest = async ({server, admin, openApp}, overrides) => {
  const member = await signInMember(server);
  const sentDocument = await sendDocument(admin, [member], overrides);
  const page = await openApp({account: member});
  await page.getByRole('button', {name: '1 document to sign'}).click();
  await page.getByText('Page 1 of 2').waitFor();
  return {page, member, sentDocument};
};

export const acceptSignature = async page => {
  await drawSignature(page);
  await getButton(page, 'Accept').click();
};

/** With large text, the response buttons are in a menu. */
export const chooseResponse = async (page, label) => {
  const menuButton = getButton(page, 'Give your answer');
  await menuButton.or(getButton(page, label)).waitFor();
  if (await menuButton.isVisible()) {
    await menuButton.click();
  }
  await getButton(page, label).click();
};

export const authorizeDocument = async page => {
  await chooseResponse(page, 'Authorize');
  await acceptSignature(page);
};

export const fillCorrection = async (page, text) => {
  await chooseResponse(page, 'Submit correction');
  await page.getByRole('textbox', {name: 'What needs to change?'}).fill(text);
  await getButton(page, 'Add a photo').click();
  const photo = await createPhotoFile({name: 'Letter.jpg'});
  await chooseFile(page, 'Take a photo', photo);
  await page.getByRole('button', {name: 'Remove'}).waitFor();
};

/** Uploads the file on the open Send document screen. */
export const addDocumentFile = async page => {
  await getButton(page, 'Add a PDF or photo').click();
  await chooseFile(page, 'Choose a file', await createConsentFile());
  await page.getByText(/^Uploaded/).waitFor();
};
