import {randomUUID} from 'node:crypto';
import {getDateInDays} from './dates.mjs';
import {createSignatureFile} from './sampleFiles.js';

const submitForm = async (member, form, answers) => {
  const signature = form.requiresSignature
    ? await member.upload(await createSignatureFile())
    : undefined;
  return member.post(`/submissions/${randomUUID()}/submit`, {
    formId: form.id,
    answers,
    signaturePath: signature?.path,
  });
};

export const seedSubmissions = async ({accounts, forms}) => {
  const {clerk, elder, youth, alfred, marcus} = accounts;
  const reviewSubmission = (submission, review) =>
    clerk.patch(`/admin/submissions/${submission.id}`, review);

  await reviewSubmission(
    await submitForm(elder, forms.firewood, {
      address: '14 River Road',
      needsStacking: true,
    }),
    {status: 'accepted', adminComment: 'The crew comes on Monday morning.'},
  );
  await reviewSubmission(
    await submitForm(elder, forms.travel, {
      date: getDateInDays(26),
      clinic: 'Regional hospital, eye clinic',
      nights: '2',
      travelMode: 'Medical van',
      supports: ['Hotel', 'Meals'],
    }),
    {status: 'returned', adminComment: 'Please add your appointment letter.'},
  );
  await reviewSubmission(
    await submitForm(marcus, forms.repair, {
      address: '3 Cedar Loop',
      problem: 'The kitchen roof leaks when the snow melts.',
    }),
    {status: 'in_review'},
  );
  await submitForm(alfred, forms.travel, {
    date: getDateInDays(12),
    clinic: 'Heart clinic',
    nights: '1',
    travelMode: 'My own vehicle',
    plate: 'KT4 21R',
  });
  await submitForm(youth, forms.feedback, {
    rating: 'Good',
    comments: 'Evening hours help a lot.',
  });
  await elder.put(`/submissions/${randomUUID()}`, {
    formId: forms.repair.id,
    answers: {address: '14 River Road'},
  });
};
