import {
  answerDocument,
  authorizeDocument,
  createCorrection,
  openRequest,
  sendDocument,
} from './support/documents';
import {expect, test} from './support/fixtures';
import {getButton, signInMember} from './support/formFill';
import {createForm, submitForm} from './support/forms';
import {getDeviceState} from './support/phone';

/** Taps Print on `page`, and shows what the print dialog received on `recordPage`, offline. */
const printRecord = async (page, recordPage) => {
  await getButton(page, 'Print or save record').click();
  const listPrintJobs = async () => (await getDeviceState(page)).printJobs;
  await expect.poll(listPrintJobs).toHaveLength(1);
  const [{html}] = await listPrintJobs();

  await recordPage.context().setOffline(true);
  await recordPage.setContent(html);
};

for (const role of ['member', 'reviewer']) {
  test(`the ${role} prints the record of a signed submission`, async ({
    server,
    admin,
    openApp,
    page: recordPage,
  }) => {
    const member = await signInMember(server);
    const title = 'ᐊᓂᔑᓈᐯ travel request';
    const form = await createForm(admin, {title, requiresSignature: true});
    const {id, revisions} = await submitForm(member, form);
    const page = await openApp(
      role === 'member'
        ? {account: member, route: `/submissions/${id}`}
        : {account: admin, route: `/admin/submissions/${id}`},
    );

    await printRecord(page, recordPage);

    await expect(recordPage.getByRole('heading', {name: title})).toBeVisible();
    await expect(recordPage.getByText(revisions[0].sha256)).toBeVisible();
  });
}

test('a member’s printed authorization shows the signature without a network', async ({
  server,
  admin,
  openApp,
  page: recordPage,
}) => {
  const {page} = await openRequest({server, admin, openApp});
  await authorizeDocument(page);

  await printRecord(page, recordPage);

  const signature = recordPage.getByRole('img', {name: 'Signature'});
  expect(await signature.evaluate(image => image.naturalWidth)).toBeGreaterThan(
    0,
  );
});

test('an admin prints the record of a correction', async ({
  server,
  admin,
  openApp,
  page: recordPage,
}) => {
  const member = await signInMember(server);
  const correction = await createCorrection(member);
  const sentDocument = await sendDocument(admin, [member]);
  const {id} = await answerDocument(member, sentDocument, correction);
  const route = `/admin/document-requests/${id}`;

  await printRecord(await openApp({account: admin, route}), recordPage);

  await expect(recordPage.getByText(correction.correctionText)).toBeVisible();
});
