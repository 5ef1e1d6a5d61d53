import uuid from 'react-native-uuid';

const EMPTY_VALUES = {
  category: 'news',
  title: '',
  body: '',
  images: [],
  attachments: [],
  audience: 'members',
  groupIds: [],
  isEmergency: false,
  expiresAt: null,
  checkInRequested: false,
  eventStart: null,
  eventEnd: null,
  eventLocation: '',
  jobClosesAt: null,
  formId: null,
  status: 'draft',
  publishAt: null,
  notify: true,
  notifyAgain: false,
};

export const hasBeenPublished = item =>
  item?.status === 'published' || item?.status === 'archived';

/** Returns the form values of a new post. */
export const createPostValues = ({isEmergency}) => ({
  ...EMPTY_VALUES,
  id: uuid.v4(),
  isEmergency,
});

/** Returns the form values for editing an AdminItem. */
export const convertToPostValues = item => ({
  ...Object.fromEntries(
    Object.entries(EMPTY_VALUES).map(([name, emptyValue]) => [
      name,
      item[name] ?? emptyValue,
    ]),
  ),
  id: item.id,
  images: item.imagePaths.map(path => ({path})),
  publishAt: item.status === 'draft' ? null : item.publishAt,
});

// The id is generated, and the status is set by the button that saves.
const serializeContent = values =>
  JSON.stringify({...values, id: null, status: null});

export const hasSameContent = (values, otherValues) =>
  serializeContent(values) === serializeContent(otherValues);

/** Returns the request body. The server discards fields that the category does not use. */
export const createItemInput = ({images, attachments, ...values}) => ({
  ...values,
  title: values.title.trim(),
  imagePaths: images.map(image => image.path),
  attachmentIds: attachments.map(attachment => attachment.id),
  publishAt: values.status === 'scheduled' ? values.publishAt : null,
});

/** Returns the post as a reader would receive it. */
export const createPreviewItem = values => {
  const {eventStart, eventEnd, eventLocation, jobClosesAt, ...input} =
    createItemInput(values);
  return {
    ...input,
    ...(values.category === 'event' && {eventStart, eventEnd, eventLocation}),
    ...(values.category === 'job' && {jobClosesAt}),
    title: input.title || 'No title yet',
    attachments: values.attachments,
    publishAt: values.publishAt ?? new Date().toISOString(),
  };
};

/** Returns the field that decides whether saving `item` notifies its audience. */
export const getNotifyFieldName = item =>
  hasBeenPublished(item) ? 'notifyAgain' : 'notify';
