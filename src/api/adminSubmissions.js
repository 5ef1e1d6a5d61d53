/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{formId?: string, statuses: Schemas['SubmissionStatus'][], query: string}} Filter */

const createFilterParams = ({formId, statuses, query}) => ({
  formId,
  status: statuses.join(',') || undefined,
  query: query || undefined,
});

/**
 * @param {Filter & {oldestFirst?: boolean, cursor?: string}} options
 * @returns {Promise<{items: Schemas['SubmissionSummary'][], nextCursor: ?string}>}
 */
export const listSubmissionsForReview = async (
  client,
  {oldestFirst, cursor, ...filter},
) => {
  const params = {...createFilterParams(filter), oldestFirst, cursor};
  return (await client.get('/admin/submissions', {params})).data;
};

/** @returns {Promise<Schemas['Submission']>} */
export const getSubmissionForReview = async (client, submissionId) =>
  (await client.get(`/admin/submissions/${submissionId}`)).data;

/**
 * @param {Schemas['ReviewInput']} input
 * @returns {Promise<Schemas['Submission']>}
 */
export const reviewSubmission = async (client, submissionId, input) =>
  (await client.patch(`/admin/submissions/${submissionId}`, input)).data;

/** @param {Filter} filter */
export const createExportRequest = filter => ({
  path: '/admin/submissions/export',
  params: createFilterParams(filter),
  mime: 'text/csv',
});
