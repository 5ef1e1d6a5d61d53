import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {renderScreen} from '../../dev/testing/render';
import MarkdownText from './MarkdownText';

const renderMarkdown = source => renderScreen(<MarkdownText source={source} />);

beforeEach(() => jest.useFakeTimers());

test.each([
  'https://example.org/jobs',
  'http://example.org',
  'mailto:office@example.org',
  'tel:2505550100',
])('a link to %s opens', async url => {
  const {controls} = await renderMarkdown(`[Contact us](${url})`);

  fireEvent.press(screen.getByRole('link', {name: 'Contact us'}));

  await waitFor(() => expect(controls.getState().openedUrls).toEqual([url]));
});

test.each(['riverpost://admin', 'intent://scan', 'sms:2505550100', '/files/1'])(
  'a link to %s is plain text',
  async url => {
    await renderMarkdown(`[Contact us](${url})`);

    expect(screen.getByText('Contact us')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

test('a bare address becomes a link', async () => {
  await renderMarkdown('Write to office@example.org today.');

  expect(screen.getByRole('link')).toHaveTextContent('office@example.org');
});

test.each([
  ['250-555-0100', 'tel:2505550100'],
  ['(250) 555-0100', 'tel:2505550100'],
  ['1.800.555.0100', 'tel:18005550100'],
])('the phone number %s opens %s', async (phoneNumber, expectedUrl) => {
  const {controls} = await renderMarkdown(`Call ${phoneNumber}.`);

  fireEvent.press(screen.getByRole('link', {name: phoneNumber}));

  await waitFor(() =>
    expect(controls.getState().openedUrls).toEqual([expectedUrl]),
  );
});

test.each(['6205550100', '2027-01-08', '9250-555-01001'])(
  '%s is not a phone number',
  async text => {
    await renderMarkdown(text);

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

test('a phone number inside a link is not linked again', async () => {
  await renderMarkdown('[250-555-0100](https://example.org/contact)');

  expect(screen.getAllByRole('link')).toHaveLength(1);
});

test('a remote image is replaced by its alternative text', async () => {
  await renderMarkdown('![The new hall](https://example.org/hall.png)');

  expect(screen.getByText('The new hall')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('HTML stays text', async () => {
  await renderMarkdown('<b>Closed</b>');

  expect(screen.getByText('<b>Closed</b>')).toBeOnTheScreen();
});

test('an ordered list counts from its first number', async () => {
  await renderMarkdown('3. Boil\n4. Cool');

  expect(screen.getByText('4.')).toBeOnTheScreen();
});
