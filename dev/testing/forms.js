import {act} from '@testing-library/react-native';
import {createFakeServer} from './fakeServer';
import {createTestFile} from './files';
import {confirmDialog, pressButton} from './interactions';
import {createTestUser, renderApp} from './render';

export const SAVE_ROUTE = 'PUT /submissions/:id';
export const SUBMIT_ROUTE = 'POST /submissions/:id/submit';
export const UPLOADED_FILE = createTestFile({fileName: 'Letter.pdf'});

export const TEST_FORM = {
  id: 'form-1',
  version: 1,
  title: 'Medical travel request',
  description: '',
  open: true,
  requiresSignature: false,
  fields: [
    {key: 'nights', label: 'Nights away', type: 'number', required: true},
    {key: 'hasEscort', label: 'I have an escort', type: 'checkbox'},
    {
      key: 'escortName',
      label: 'Escort’s name',
      type: 'text',
      required: true,
      showIf: {key: 'hasEscort', value: true},
    },
    {key: 'letter', label: 'Letter', type: 'file'},
  ],
};

export const createTestSubmission = overrides => ({
  id: 'submission-1',
  formId: TEST_FORM.id,
  form: TEST_FORM,
  status: 'draft',
  answers: {nights: '2'},
  files: [],
  hasDraft: true,
  draftVersion: 1,
  isConflictCopy: false,
  updatedAt: new Date().toISOString(),
  ...overrides,
});

export const acceptSubmit = ({params, body}) =>
  createTestSubmission({
    id: params.id,
    answers: body.answers,
    status: 'submitted',
    referenceNumber: 1042,
    submittedAt: new Date().toISOString(),
  });

/** Starts the app for a member on `route`, by default that of the blank `form`. */
export const renderForm = ({
  form = TEST_FORM,
  submissions = [],
  route = `/forms/${form.id}`,
  handlers,
} = {}) =>
  renderApp({
    route,
    user: createTestUser(),
    server: createFakeServer({
      'GET /forms': {items: form.open ? [form] : [], nextCursor: null},
      'GET /forms/:id': form,
      'GET /submissions': ({query}) => ({
        items: submissions.filter(({status}) => query.status.includes(status)),
        nextCursor: null,
      }),
      [SAVE_ROUTE]: ({params, body}) =>
        createTestSubmission({
          id: params.id,
          answers: body.answers,
          draftVersion: body.baseDraftVersion + 1,
        }),
      [SUBMIT_ROUTE]: acceptSubmit,
      'DELETE /submissions/:id': undefined,
      'POST /files': UPLOADED_FILE,
      ...handlers,
    }),
  });

export const attachLetter = async controls => {
  controls.selectFiles([{name: 'Letter.pdf', content: '%PDF-1.7'}]);
  await pressButton('Add a photo or file: Letter');
  await confirmDialog(/Choose a file/);
};

export const setOnline = (controls, isOnline) =>
  act(async () => controls.setOnline(isOnline));

export const listRequestAnswers = (server, route) =>
  server.getRequests(route).map(({body}) => body.answers);
