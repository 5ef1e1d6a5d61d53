/* global jest */
import uuid from 'react-native-uuid';
import createFakeServices from '../fakes/createFakeServices';

export const TWO_PAGE_PDF = '%PDF-1.7 /Count 2';

export const createTestFile = overrides => {
  const id = uuid.v4();
  return {
    id,
    path: `/files/${id}`,
    mime: 'application/pdf',
    sizeBytes: 188_416,
    fileName: 'Agenda.pdf',
    ...overrides,
  };
};

/**
 * Creates a phone whose downloads receive `content`. `handleDownload` records
 * each `{url, headers}`, and a test can change its result.
 */
export const createDownloadDevice = (content = TWO_PAGE_PDF) => {
  const device = createFakeServices();
  const handleDownload = jest.fn(() => ({status: 200, content}));
  device.controls.setDownloadHandler(handleDownload);
  return {...device, handleDownload};
};
