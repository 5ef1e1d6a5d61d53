const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;
const MAX_DISPLAYED_KILOBYTES = 999;

/** "184 KB", "2.4 MB" */
export const formatFileSize = sizeBytes => {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes <= MAX_DISPLAYED_KILOBYTES) {
    return `${kilobytes} KB`;
  }
  return `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
};
