import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderSignedIn } from '../support/render-app';
import { PRACTICE } from '../support/sample-data';
import { mockThread } from './mock-thread';
import { buildMessage, THREAD } from './sample-messages';

const OFFICE_HOURS_TEXT = /Office hours: Weekdays/;

beforeEach(() => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true }));
});

async function openThread(messages) {
  const practice = { ...PRACTICE, officeHours: 'Weekdays' };
  mockThread(messages, { practice, lastMessage: messages.at(-1) ?? null });
  await renderSignedIn(`messages/${THREAD.id}`);
  await screen.findByText(messages.at(-1)?.body ?? 'No messages yet');
}

test('the keyboard hides the office hours in a thread with messages', async () => {
  await openThread([buildMessage(1)]);
  expect(screen.queryByText(OFFICE_HOURS_TEXT)).toBeNull();
});

test('the office hours stay above the keyboard in an empty thread', async () => {
  await openThread([]);
  expect(screen.getByText(OFFICE_HOURS_TEXT)).toBeOnTheScreen();
});
