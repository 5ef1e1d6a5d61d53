/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['Submission'][], nextCursor: ?string}>} */
export const listSubmissions = async (client, {statuses, cursor}) =>
  (
    await client.get('/submissions', {
      params: {status: statuses.join(','), cursor},
    })
  ).data;

/** @returns {Promise<Schemas['Submission']>} */
export const getSubmission = async (client, submissionId) =>
  (await client.get(`/submissions/${submissionId}`)).data;

/**
 * @param {Schemas['DraftInput']} input
 * @returns {Promise<Schemas['Submission']>} After a conflict, a copy with another id.
 */
export const saveDraft = async (client, submissionId, input) =>
  (await client.put(`/submissions/${submissionId}`, input)).data;

export const deleteDraft = async (client, submissionId) => {
  await client.delete(`/submissions/${submissionId}`);
};

/**
 * @param {Schemas['SubmitInput']} input
 * @returns {Promise<Schemas['Submission']>}
 */
export const submitForm = async (client, submissionId, input) =>
  (await client.post(`/submissions/${submissionId}/submit`, input)).data;
