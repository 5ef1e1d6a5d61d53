import {render} from '@testing-library/react-native';
import createFakeServices from '../../dev/fakes/createFakeServices';

const PATH = 'cache/visitor/100% ᐊ.pdf';

const renderPdf = async (content, props) => {
  const {files, views} = createFakeServices().services;
  await files.writeText(PATH, content);
  render(<views.PdfView uri={files.getDisplayUri(PATH)} {...props} />);
};

test('a loaded document reports its page count', async () => {
  const onLoad = jest.fn();

  await renderPdf('%PDF-1.7 /Count 4', {onLoad});

  expect(onLoad).toHaveBeenCalledWith({pageCount: 4});
});

test.each([
  ['damaged', 'plain text'],
  ['password_protected', '%PDF-1.7 /Encrypt'],
])('an unreadable document is reported as %s', async (code, content) => {
  const onError = jest.fn();

  await renderPdf(content, {onError});

  expect(onError).toHaveBeenCalledWith({code});
});
