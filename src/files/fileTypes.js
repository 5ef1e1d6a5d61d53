export const PDF_MIME = 'application/pdf';

const PDF_TYPE = {label: 'PDF', icon: 'file-pdf-box', tone: 'danger'};
const IMAGE_TYPE = {label: 'Picture', icon: 'image', tone: 'info'};

/** Returns the label, icon and tone that present a file of type `mime`. */
export const getFileType = mime => (mime === PDF_MIME ? PDF_TYPE : IMAGE_TYPE);
