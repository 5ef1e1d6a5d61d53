import {createPhotoFile} from '../../dev/seed/sampleFiles';
import {createForm} from './forms';
import {setOnline} from './phone';
import {chooseFile} from './posts';
import {drawSignature} from './signature';

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const getVisibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const getFormCard = (page, title = 'Medical travel request') =>
  page.getByRole('button').filter({hasText: title});

export const getNightsField = page =>
  page.getByRole('textbox', {name: 'Nights away'});

export const selectTab = (page, name) => page.getByRole('tab', {name}).click();

export const signInMember = server =>
  server.signIn('mary@example.org', {displayName: 'Mary Joe'});

/** Creates the travel form with `formOverrides`, and opens it on a member's phone. */
export const openBlankForm = async (
  {server, admin, openApp},
  formOverrides,
) => {
  const form = await createForm(admin, formOverrides);
  const member = await signInMember(server);
  const page = await openApp({account: member, route: '/forms'});
  await getFormCard(page, form.title).click();
  await getButton(page, 'Submit').waitFor();
  return {page, member, form};
};

export const openDraft = async page => {
  await selectTab(page, 'Forms');
  await selectTab(page, 'Drafts');
  await getFormCard(page).click();
};

export const chooseAppointmentDate = async (page, date) => {
  await getButton(page, 'Appointment date').click();
  await page.getByRole('textbox', {name: 'Appointment date picker'}).fill(date);
  await getButton(page, 'Confirm').click();
};

/** Enters TRAVEL_ANSWERS. */
export const fillTravelAnswers = async page => {
  await chooseAppointmentDate(page, '2027-03-01');
  await getNightsField(page).fill('2');
  await page.getByRole('radio', {name: 'Medical van'}).click();
};

export const attachLetter = async page => {
  await getButton(page, 'Add a photo or file: Appointment letter').click();
  await chooseFile(
    page,
    'Take a photo',
    await createPhotoFile({name: 'Letter.jpg'}),
  );
};

export const signForm = async (page, label = 'Signature') => {
  await getButton(page, `Tap to sign: ${label}`).click();
  await drawSignature(page);
  await getButton(page, 'Accept').click();
  await page
    .getByRole('heading', {name: 'Sign here'})
    .waitFor({state: 'hidden'});
};

/** Queues the open form with TRAVEL_ANSWERS, and ends on the Submitted list. */
export const submitOffline = async page => {
  await fillTravelAnswers(page);
  await setOnline(page, false);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
  await getVisibleText(page, 'Waiting').waitFor();
};

export const listSubmissions = async (member, status = 'submitted') =>
  (await member.get(`/submissions?status=${status}`)).items;

export const listDraftAnswers = async member =>
  (await listSubmissions(member, 'draft')).map(({answers}) => answers);
