import {fireEventAsync, screen} from '@testing-library/react-native';
import uuid from 'react-native-uuid';
import {advanceSeconds, pressButton} from './interactions';

export const createTestMessage = overrides => ({
  id: uuid.v4(),
  text: 'How do I print the agenda?',
  createdAt: '2027-01-05T18:12:00Z',
  ...overrides,
});

/** Returns the fields that a ticket and an admin thread share. */
export const createTestThread = overrides => ({
  id: uuid.v4(),
  subject: 'Printing a document',
  preview: 'How do I print the agenda?',
  version: 1,
  isUnread: false,
  updatedAt: '2027-01-05T18:12:00Z',
  messages: [createTestMessage()],
  ...overrides,
});

export const createTestTicket = (owner, overrides) =>
  createTestThread({
    userId: owner.id,
    userName: owner.displayName,
    state: 'open',
    createdAt: '2027-01-05T18:12:00Z',
    ...overrides,
  });

/** Returns a fake server handler that adds a message of `author` to `thread`. */
export const createMessageHandler =
  (thread, author) =>
  ({body}) => {
    const message = createTestMessage({...body, authorId: author.id});
    thread.messages.unshift(message);
    return message;
  };

export const typeMessage = async text =>
  fireEventAsync.changeText(await screen.findByLabelText(/^Write a/), text);

export const sendMessage = async text => {
  await typeMessage(text);
  await pressButton('Send');
  await advanceSeconds(0);
};
