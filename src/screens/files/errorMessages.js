export default {
  camera_unavailable:
    'The camera isn’t available. Choose a photo from your phone instead.',
  file_not_found: 'This file is no longer available.',
  file_too_large: 'This file is larger than 10 MB. Choose a smaller one.',
  image_too_large:
    'This picture is larger than 50 megapixels. Choose a smaller one.',
  incomplete_upload: 'The file didn’t arrive in full. Please add it again.',
  invalid_file: 'This attachment is no longer available. Please add it again.',
  invalid_image: 'This picture is damaged. Choose another one.',
  network_error: 'We couldn’t connect. Check your connection and try again.',
  picker_failed: 'That file couldn’t be read. Try again, or choose another.',
  storage_unavailable:
    'Riverpost can’t store files right now. Try again later, or tell the band office.',
  unsupported_file_type:
    'This kind of file can’t be used here. Choose a PDF or a photo.',
};
