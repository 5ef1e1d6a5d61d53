import {getDateInDays} from './dates.mjs';
import {createPdfFile, createSignatureFile} from './sampleFiles.js';

const respondToRequest = async (member, response) => {
  const {items} = await member.get('/document-requests');
  const signature = await member.upload(await createSignatureFile());
  await member.post(`/document-requests/${items[0].id}/response`, {
    ...response,
    signaturePath: signature.path,
  });
};

export const seedDocuments = async ({accounts, groups}) => {
  const {admin, alfred, agnes} = accounts;
  const attachment = await admin.upload(
    await createPdfFile({
      name: 'Travel consent.pdf',
      title: 'Consent to arrange medical travel',
      paragraphs: [
        'I allow Cedar River Health to book transport and lodging for my appointment, and to confirm my attendance with the clinic.',
        'I may withdraw this consent at any time by contacting the health centre.',
      ],
    }),
  );
  await admin.post('/admin/document-requests', {
    title: 'Travel consent',
    attachmentId: attachment.id,
    groupIds: [groups.elders.id],
    dueAt: getDateInDays(7),
  });

  await respondToRequest(alfred, {state: 'authorized'});
  await respondToRequest(agnes, {
    state: 'corrected',
    correctionText: 'I stay with my niece, so I don’t need lodging.',
  });
};
