import { randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phoneDocumentViewer } from '../../phone/document-viewer';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { buildPage, LEO, MAYA, PRACTICE } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

// The screens run with the real phone adapter. Only the two native modules under it are mocked.
const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///viewer.html' }]] }));

const NOTE = {
  id: 'doc_note',
  patientId: MAYA.id,
  practiceId: PRACTICE.id,
  practice: PRACTICE,
  title: 'After your visit',
  kind: 'note',
  url: null,
  body: 'Rest for two days.',
  sentAt: '2026-03-05T03:00:00.000Z',
  readAt: null,
};
const PDF = { ...NOTE, id: 'doc_pdf', title: 'Care plan', kind: 'pdf', body: null };
const LINK = {
  ...PDF,
  id: 'doc_link',
  title: 'Healthy sleep',
  kind: 'link',
  url: 'https://library.example/sleep',
};
const PDF_BYTES = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(1_000_000)]);
const FIRST_PAGE_EVENT = { type: 'viewChanged', view: { pageNumber: 1, pageCount: 3, zoom: 1 } };

beforeEach(() => {
  mockPostMessage.mockClear();
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
});

function openPath(path, notifier) {
  return renderSignedIn(
    path,
    createTestServices({ documentViewer: phoneDocumentViewer, notifier }),
  );
}

async function openFromList(document, notifier) {
  mockRoute('get', '/documents', buildPage([document]));
  mockRoute('get', '/documents/:id', document);
  const downloads = mockRoute('get', '/documents/:id/file', () => new Response(PDF_BYTES));
  const readMarks = mockRoute('post', '/documents/:id/read', new Response(null, { status: 204 }));
  await openPath('documents', notifier);
  await pressControl(new RegExp(document.title));
  return { downloads, readMarks };
}

const findWebView = (document) => screen.findByLabelText(document.title);
const listCommands = () => mockPostMessage.mock.calls.map(([message]) => JSON.parse(message));

async function emitViewerEvent(event) {
  const nativeEvent = { data: JSON.stringify(event) };
  await fireEventAsync(await findWebView(PDF), 'message', { nativeEvent });
}

describe('list and notes', () => {
  test("a row shows its type, unread mark, inline text, practice and the practice's date", async () => {
    mockRoute('get', '/documents', buildPage([NOTE, { ...PDF, readAt: NOTE.sentAt }]));
    await openPath('documents');

    const row = within(await screen.findByRole('button', { name: /After your visit/ }));
    for (const text of ['Note', 'Unread', NOTE.body, `${PRACTICE.name} · Mar 4, 2026`]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByRole('button', { name: /Care plan/ })).not.toHaveTextContent(/Unread/);
  });

  test('opening a note marks it as read', async () => {
    const { readMarks } = await openFromList(NOTE);

    await waitFor(() => expect(readMarks).toMatchObject([{ params: { id: NOTE.id } }]));
  });

  test("a deep link selects the document's patient", async () => {
    mockRoute('get', '/patients', buildPage([MAYA, LEO]));
    mockRoute('get', '/documents/:id', { ...NOTE, patientId: LEO.id, readAt: NOTE.sentAt });
    await openPath(`documents/${NOTE.id}`);

    await screen.findByText(NOTE.body);
    expect(screen.getByRole('button', { name: /Leo/ })).toBeOnTheScreen();
  });

  test('a retracted document says that it is unavailable', async () => {
    mockRoute('get', '/documents/:id', createProblemResponse('not_found'));
    await openPath(`documents/${NOTE.id}`);

    expect(await screen.findByText("This document isn't available")).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  test('the viewer receives the downloaded bytes in chunks', async () => {
    await openFromList(PDF);
    await emitViewerEvent({ type: 'ready' });

    const commands = listCommands();
    const base64 = commands.map((command) => command.base64).join('');
    expect(commands.map(({ type }) => type)).toEqual(['appendChunk', 'appendChunk', 'open']);
    expect(Buffer.from(base64, 'base64').equals(PDF_BYTES)).toBe(true);
  });

  test('a push does not download an open file again', async () => {
    const notifier = { register: async () => null, onReceive: jest.fn() };
    const { downloads } = await openFromList(PDF, notifier);
    await findWebView(PDF);
    mockRoute('get', '/documents/:id', { ...PDF, title: 'Refetched title' });

    const [emitNotification] = notifier.onReceive.mock.lastCall;
    emitNotification({
      action: 'delivered',
      data: { type: 'message', id: 'thr_1', patientId: MAYA.id },
    });

    await screen.findByText('Refetched title');
    expect(downloads).toHaveLength(1);
  });

  test('a displayed file is marked as read', async () => {
    const { readMarks } = await openFromList(PDF);
    await emitViewerEvent(FIRST_PAGE_EVENT);

    await waitFor(() => expect(readMarks).toHaveLength(1));
  });

  test.each([
    ['damaged', 'This file is damaged'],
    ['passwordProtected', 'This file needs a password'],
  ])('a %s file says so and stays unread', async (reason, expectedText) => {
    const { readMarks } = await openFromList(PDF);
    await emitViewerEvent({ type: 'failed', reason });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(readMarks).toEqual([]);
  });

  test('the viewer restarts after its process has ended', async () => {
    await openFromList(PDF);
    await fireEventAsync(await findWebView(PDF), 'renderProcessGone');
    await pressControl('Try again');
    await emitViewerEvent(FIRST_PAGE_EVENT);

    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
  });

  test('closing the viewer discards the bytes', async () => {
    const { downloads } = await openFromList(PDF);
    await findWebView(PDF);
    mockRoute('get', '/documents', buildPage([PDF, NOTE]));
    await pressControl('Back');
    await screen.findByText(NOTE.title);
    await pressControl(/Care plan/);
    await findWebView(PDF);

    expect(downloads).toHaveLength(2);
  });

  test('links in the file open only over HTTPS', async () => {
    await openFromList(PDF);
    await emitViewerEvent({ type: 'linkPressed', url: 'ftp://library.example/' });
    await emitViewerEvent({ type: 'linkPressed', url: 'http://library.example/' });

    expect(Linking.openURL.mock.calls).toEqual([['https://library.example/']]);
  });

  test('the WebView loads only the local page', async () => {
    await openFromList(PDF);
    const { source, onShouldStartLoadWithRequest } = (await findWebView(PDF)).props;

    expect(onShouldStartLoadWithRequest({ url: source.uri })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: LINK.url })).toBe(false);
  });
});

describe('link', () => {
  test('the page gets no headers, cookies or message bridge', async () => {
    await openFromList(LINK);
    const { props } = await findWebView(LINK);

    expect(props.source).toEqual({ uri: LINK.url });
    expect(props.incognito).toBe(true);
    expect(props.onMessage).toBeUndefined();
  });

  test('navigation stays on HTTPS', async () => {
    await openFromList(LINK);
    const { onShouldStartLoadWithRequest } = (await findWebView(LINK)).props;

    const urls = [LINK.url, 'http://library.example', 'patientportal://settings', 'file:///a'];
    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([LINK.url]);
  });

  test('the displayed host follows navigation', async () => {
    await openFromList(LINK);
    await fireEventAsync(await findWebView(LINK), 'navigationStateChange', {
      url: 'https://other.example/a',
    });

    expect(await screen.findByText(/This page is from other\.example/)).toBeOnTheScreen();
  });

  test('a page that fails can open in the browser', async () => {
    await openFromList(LINK);
    await fireEventAsync(await findWebView(LINK), 'error');
    await screen.findByText("We couldn't open this page");
    await pressControl('Open in your browser');

    expect(Linking.openURL).toHaveBeenCalledWith(LINK.url);
  });
});
