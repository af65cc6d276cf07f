import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { addMilliseconds, DAY_MS } from '@portal/domain';
import { FlashList } from '@shopify/flash-list';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';
import { POLL_INTERVAL_MS } from '../../src/session/query-client';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderSignedIn } from '../support/render-app';
import { buildPage, LEO, MAYA, NOW, PRACTICE } from '../support/sample-data';
import { createTestServices } from '../support/test-services';
import { mockThread, PAGE_SIZE } from './mock-thread';
import { buildMessage, OWN_SENDER, THREAD } from './sample-messages';

const THREAD_PATH = `messages/${THREAD.id}`;
const SENT_MARK = 'Sent · 9:00 AM EST';
const EMERGENCY_TITLE = 'This may be an emergency';

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

async function openThread(messages = [], overrides = {}) {
  const server = mockThread(messages, overrides);
  const services = await renderSignedIn(THREAD_PATH);
  await screen.findByText(messages.at(-1)?.body ?? 'No messages yet');
  await waitFor(() => expect(server.pageRequests).not.toHaveLength(0));
  return { server, services };
}

/** Only the stores carry over, so the previous process never learns of the network's return. */
async function restartApp(path, { secretStore, keyValueStore }) {
  await screen.unmountAsync();
  await renderSignedIn(path, createTestServices({ secretStore, keyValueStore }));
}

async function sendMessage(body) {
  await fillField('Message', body);
  await pressControl('Send');
}

/** Jest has no layout, so the test reports the last visible row itself. */
function setLastVisibleRow(index) {
  return fireEventAsync(screen.UNSAFE_getByType(FlashList), 'viewableItemsChanged', {
    viewableItems: [{ index }],
  });
}

/** Without layout, the first visible row is always the top one. */
function scrollToTop() {
  return fireEventAsync(screen.UNSAFE_getByType(FlashList), 'scroll');
}

function openTwoPageThread() {
  return openThread(Array.from({ length: PAGE_SIZE + 1 }, (_, index) => buildMessage(index + 1)));
}

describe('Messages', () => {
  test('a row speaks its practice, unread count, time and last line', async () => {
    const lastMessage = { sender: 'staff', kind: 'text', body: 'Her form\nis ready' };
    mockThread([], { lastMessage, lastMessageAt: NOW, unreadCount: 2 });
    await renderSignedIn('messages');
    const name = 'Riverside Family Clinic, 2 unread, Today, 9:00 AM EST, Her form is ready';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('the only, empty thread is hidden behind "New message"', async () => {
    mockThread();
    await renderSignedIn('messages');
    await screen.findByText('No messages yet');
    expect(screen.queryByText(PRACTICE.name)).toBeNull();
    await pressControl('New message');
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('Thread', () => {
  test('messages show their day, sender and read mark', async () => {
    const sentAt = addMilliseconds(NOW, -DAY_MS);
    await openThread([buildMessage(1, { ...OWN_SENDER, state: 'read', sentAt }), buildMessage(2)]);
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText('Read · 9:00 AM EST')).toBeOnTheScreen();
    expect(screen.getByText('Dana Whitfield · 9:00 AM EST')).toBeOnTheScreen();
  });

  test('a shared thread says that others can read it', async () => {
    await openThread([], { shared: true });
    expect(screen.getByText(/^Others with access to Maya's record/)).toBeOnTheScreen();
  });

  test('a lapsed license replaces the composer with the office notice', async () => {
    await openThread([buildMessage(1)], { practice: { ...PRACTICE, subscribed: false } });
    expect(screen.getByText(/contact the office directly/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test("a link to another patient's thread selects that patient", async () => {
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    await openThread([buildMessage(1)], { patientId: LEO.id });
    expect(screen.getByRole('button', { name: 'Leo Reyes, switch patient' })).toBeOnTheScreen();
  });

  test('lost access hides the loaded messages', async () => {
    const { server } = await openThread([buildMessage(1)]);
    mockRoute('get', '/threads/:id/messages', createProblemResponse('not_found'));
    server.sendHint();
    await screen.findByText("This isn't available");
    expect(screen.queryByText('Reply 1')).toBeNull();
  });

  test('the read mark ends at the last visible message', async () => {
    const { server } = await openThread([buildMessage(1), buildMessage(2), buildMessage(3)]);
    await setLastVisibleRow(1);
    await waitFor(() => expect(server.readRequests).toMatchObject([{ body: { sequence: 2 } }]));
  });

  test('no read mark is sent from the background', async () => {
    const { server } = await openThread([buildMessage(1), buildMessage(2)]);
    await act(async () => focusManager.setFocused(false));
    await setLastVisibleRow(0);
    await setLastVisibleRow(1);
    await act(async () => focusManager.setFocused(true));
    await waitFor(() => expect(server.readRequests[0]?.body).toEqual({ sequence: 2 }));
  });
});

describe('composer', () => {
  test('a double tap sends once', async () => {
    const { server } = await openThread();
    await fillField('Message', 'Hello');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText(SENT_MARK);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(server.sendRequests).toHaveLength(1);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('1,000 emoji are within the limit', async () => {
    await openThread();
    await sendMessage('😀'.repeat(1000));
    expect(await screen.findByText(SENT_MARK)).toBeOnTheScreen();
  });

  test('1,001 characters stay in the composer with an error', async () => {
    await openThread();
    await sendMessage('a'.repeat(1001));
    expect(screen.getByText('Message can be at most 1000 characters')).toBeOnTheScreen();
    expect(screen.getByText('1001 of 1000 characters')).toBeOnTheScreen();
  });

  test('text that cannot be stored stays in the composer with an error', async () => {
    const { services } = await openThread();
    services.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));
    await sendMessage('Hello');
    await screen.findByText(/couldn't save it on this device/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  test('a draft survives a restart', async () => {
    const { services } = await openThread();
    await fillField('Message', 'Half a question');
    await restartApp(THREAD_PATH, services);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a question');
  });

  test('typing does not render the message list', async () => {
    await openThread([buildMessage(1)]);
    const initialProps = screen.UNSAFE_getByType(FlashList).props;
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
    expect(screen.UNSAFE_getByType(FlashList).props).toBe(initialProps);
  });
});

describe('emergency banner', () => {
  test('appears while typing, with both numbers', async () => {
    await openThread();
    await fillField('Message', 'She has chest pain');
    await screen.findByText(EMERGENCY_TITLE);
    expect(screen.getAllByRole('button', { name: 'Call 9 1 1' })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Crisis line 9 8 8' })).toBeOnTheScreen();
  });

  test("offers no number that is wrong for the practice's country", async () => {
    await openThread([], { practice: { ...PRACTICE, country: 'NP' } });
    await fillField('Message', 'She has chest pain');
    await screen.findByText(EMERGENCY_TITLE);
    expect(screen.queryByText(/911|988/)).toBeNull();
  });

  test('stays for a sent message until a staff member replies', async () => {
    const { server } = await openThread([
      buildMessage(1, { ...OWN_SENDER, body: 'She has chest pain' }),
      buildMessage(2, { kind: 'your_turn' }),
    ]);
    expect(screen.getByText(EMERGENCY_TITLE)).toBeOnTheScreen();
    server.addMessage();
    server.sendHint();
    await screen.findByText('Reply 3');
    expect(screen.queryByText(EMERGENCY_TITLE)).toBeNull();
  });
});

describe('unsent messages', () => {
  async function sendRefusedMessage() {
    await openThread();
    mockRoute('post', '/threads/:id/messages', createProblemResponse('not_subscribed'));
    await sendMessage('Hello');
    await screen.findByText('Not sent. Not available in the app — contact the office directly');
  }

  test('a message queued offline is sent from Home after a restart', async () => {
    const { server, services } = await openThread();
    await act(async () => services.networkMonitor.setOnline(false));
    await sendMessage('Hello');
    await screen.findByText('Waiting to send');
    await restartApp('', services);
    await waitFor(() => expect(server.messages).toMatchObject([{ body: 'Hello' }]));
  });

  test('a thread first opened offline says that its history is missing', async () => {
    mockThread([], {
      lastMessage: { sender: 'staff', kind: 'text', body: 'Reply 1' },
      lastMessageAt: NOW,
    });
    const { networkMonitor } = await renderSignedIn('messages');
    await screen.findByText('Reply 1');
    await act(async () => networkMonitor.setOnline(false));
    await pressControl('New message');
    await sendMessage('Hello');
    expect(await screen.findByText("Earlier messages haven't loaded yet.")).toBeOnTheScreen();
  });

  test('a tap retries a failed message', async () => {
    await sendRefusedMessage();
    mockThread();
    await pressControl('Not sent: Hello, Tap to retry');
    expect(await screen.findByText(SENT_MARK)).toBeOnTheScreen();
  });

  test('a failed message can be deleted', async () => {
    await sendRefusedMessage();
    await pressControl('Delete unsent message');
    await pressControl('Delete');
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('a message whose reply was lost shows once', async () => {
    const { server } = await openThread();
    mockRoute('post', '/threads/:id/messages', ({ body }) => {
      server.addMessage({ ...OWN_SENDER, ...body });
      server.sendHint();
      return HttpResponse.error();
    });
    await sendMessage('Hello');
    await screen.findByText(SENT_MARK);
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });
});

describe('live sync', () => {
  test('only a message that arrives later is announced', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const { server } = await openThread([buildMessage(1)]);
    server.addMessage();
    server.sendHint();
    await waitFor(() =>
      expect(announce.mock.calls).toEqual([['New message. Dana Whitfield: Reply 2']]),
    );
  });

  test('an older page that failed to load can be requested again', async () => {
    const { server } = await openTwoPageThread();
    mockRoute('get', '/threads/:id/messages', createProblemResponse('internal_error'));
    await scrollToTop();
    await screen.findByRole('button', { name: 'Show earlier messages' });
    mockThread(server.messages);
    await pressControl('Show earlier messages');
    expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
  });

  test('an older page that is reached offline loads on reconnect', async () => {
    const { services } = await openTwoPageThread();
    await act(async () => services.networkMonitor.setOnline(false));
    await scrollToTop();
    await screen.findByText("Earlier messages haven't loaded yet.");
    await act(async () => services.networkMonitor.setOnline(true));
    expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
  });

  test('a history without a cursor to its older messages starts with a day heading', async () => {
    await openThread([buildMessage(2)]);
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('the read mark skips the rows of messages that are not loaded', async () => {
    const { server } = await openTwoPageThread();
    await setLastVisibleRow(2);
    await waitFor(() => expect(server.readRequests[0].body).toEqual({ sequence: 3 }));
  });

  test('a hint fetches one page, however many are loaded', async () => {
    const { server } = await openTwoPageThread();
    await scrollToTop();
    await screen.findByText('Reply 1');
    server.pageRequests.length = 0;
    server.addMessage({ body: 'Newest reply' });
    server.sendHint();
    await screen.findByText('Newest reply');
    expect(server.pageRequests).toHaveLength(1);
    expect(screen.getByText('Reply 1')).toBeOnTheScreen();
  });

  test("a sync replaces a message with the server's current form", async () => {
    const { server } = await openThread([buildMessage(1)]);
    server.messages[0] = buildMessage(1, { body: 'Corrected' });
    server.sendHint();
    await screen.findByText('Corrected');
    expect(screen.queryByText('Reply 1')).toBeNull();
  });

  test('a sync removes a retracted reply that is older than the newest page', async () => {
    const { server } = await openTwoPageThread();
    await scrollToTop();
    await screen.findByText('Reply 1');
    mockRoute('get', '/threads/:id/messages', { ...server.readPage(), retractedSequences: [1] });
    server.sendHint();
    await screen.findByText('The office removed this message.');
    expect(screen.queryByText('Reply 1')).toBeNull();
  });

  test('the thread list removes a retracted reply from a closed thread', async () => {
    const { services } = await openThread([buildMessage(1), buildMessage(2)]);
    await pressControl('Back');
    const lastMessage = { sender: 'staff', kind: 'text', body: 'Reply 2' };
    mockRoute('get', '/threads', buildPage([{ ...THREAD, lastMessage, retractedSequences: [1] }]));
    await pressControl(/^Messages/);
    await screen.findByText('Reply 2');
    await act(async () => services.networkMonitor.setOnline(false));
    await pressControl(/Reply 2/);
    await screen.findByText('The office removed this message.');
    expect(screen.queryByText('Reply 1')).toBeNull();
  });

  test('hints during a fetch cause one more fetch', async () => {
    const server = mockThread();
    const pageRequests = mockRoute('get', '/threads/:id/messages', () => {
      const page = server.readPage();
      if (pageRequests.length === 1) {
        server.addMessage();
        server.sendHint();
        server.sendHint();
      }
      return page;
    });
    await renderSignedIn(THREAD_PATH);
    await screen.findByText('Reply 1');
    expect(pageRequests).toHaveLength(2);
  });

  test('the thread polls only while its socket is disconnected', async () => {
    const { server } = await openThread();
    server.addMessage();
    await act(async () => server.sockets[0].onopen());
    await screen.findByText('Reply 1');

    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    server.addMessage();
    server.sendHint();
    await screen.findByText('Reply 2');
    server.pageRequests.length = 0;
    await act(() => jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS));
    expect(server.pageRequests).toHaveLength(0);

    await act(async () => server.sockets[0].onclose());
    await act(() => jest.advanceTimersByTimeAsync(1.5 * POLL_INTERVAL_MS));
    expect(server.pageRequests).toHaveLength(1);
  });

  test('the socket closes in the background and reopens in the foreground', async () => {
    const { server } = await openThread();
    await act(async () => focusManager.setFocused(false));
    expect(server.sockets).toMatchObject([{ isClosed: true }]);
    await act(async () => focusManager.setFocused(true));
    expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });
});
