// A record embeds its images, so it takes longer than a JSON response.
const RECORD_TIMEOUT_MS = 60_000;

const COLLECTION_PATHS = {
  submission: '/submissions',
  documentResponse: '/document-requests',
};

/**
 * @param {{type: 'submission' | 'documentResponse', id: string}} record
 * @returns {Promise<string>} A self-contained HTML page.
 */
export const getRecordHtml = async (client, {type, id}) =>
  (
    await client.get(`${COLLECTION_PATHS[type]}/${id}/record`, {
      responseType: 'text',
      timeout: RECORD_TIMEOUT_MS,
    })
  ).data;
