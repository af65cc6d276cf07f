import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneFileSaver } from '../../phone/file-saver';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { MAYA } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

// expo-file-system ships its own in-memory mock.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BUNDLE = '{"resourceType":"Bundle","id":"½"}\n';
const SUCCESS_TITLE = "Maya Reyes's data was downloaded";

const listCacheEntries = () => Paths.cache.list();
const createResponse = (body, mediaType = 'application/fhir+json') =>
  new Response(body, { headers: { 'content-type': mediaType } });
const mockExport = (result = createResponse(BUNDLE)) => mockRoute('get', '/data-export', result);
const openScreen = () =>
  renderSignedIn('data-export', createTestServices({ fileSaver: phoneFileSaver }));

async function startDownload() {
  await openScreen();
  await pressControl('Download the file');
}

/** The response waits until `sendResponse` is called. */
function mockDeferredExport() {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = () => resolve(createResponse(BUNDLE))));
  return { requests: mockExport(() => response), sendResponse };
}

beforeEach(() => void shareAsync.mockReset());

test('the share sheet receives the Bundle as a file', async () => {
  mockExport();
  const sharedTexts = [];
  shareAsync.mockImplementation(async (uri) => sharedTexts.push(await new File(uri).text()));

  await startDownload();

  await screen.findByText(SUCCESS_TITLE);
  expect(sharedTexts).toEqual([BUNDLE]);
});

test('the token travels in a header, not in the URL', async () => {
  const requests = mockExport();
  await startDownload();
  await screen.findByText(SUCCESS_TITLE);
  expect(requests[0].query).toEqual({ patientId: MAYA.id });
  expect(requests[0].headers.authorization).toMatch(/^Bearer /);
});

test('only Android keeps the temporary file after the share sheet closes', async () => {
  mockExport();
  await startDownload();
  await screen.findByText(SUCCESS_TITLE);
  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(Platform.OS === 'android');
});

test('no temporary file outlasts the screen', async () => {
  mockExport();
  await startDownload();
  await screen.findByText(SUCCESS_TITLE);
  await pressControl('Back');
  await waitFor(() => expect(listCacheEntries()).toEqual([]));
});

test('a launch removes the file that a crash left behind', async () => {
  new File(new Directory(Paths.cache, 'outgoing-files'), 'a.json').create({ intermediates: true });
  await openScreen();
  await screen.findByText('What the file holds');
  expect(listCacheEntries()).toEqual([]);
});

test.each([
  ['a truncated Bundle', () => createResponse(BUNDLE.slice(0, -2)), /couldn't reach/],
  ["a captive portal's page", () => createResponse('<p>Sign in\n', 'text/html'), /couldn't reach/],
  ['a rate limit', () => createProblemResponse('rate_limited'), /Too many attempts/],
])('%s shows an error and leaves no file', async (_name, createResult, expectedMessage) => {
  mockExport(createResult);
  await startDownload();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
  expect(listCacheEntries()).toEqual([]);
});

test('a double tap downloads once', async () => {
  const { requests, sendResponse } = mockDeferredExport();
  await startDownload();
  await pressControl('Download the file');
  sendResponse();
  await screen.findByText(SUCCESS_TITLE);
  expect(requests).toHaveLength(1);
});

test('a stopped download opens no share sheet', async () => {
  const { sendResponse } = mockDeferredExport();
  await startDownload();
  await pressControl('Stop');
  sendResponse();
  await screen.findByText(/The download was stopped/);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('offline, the button is disabled with the reason', async () => {
  const { networkMonitor } = await openScreen();
  await screen.findByText('What the file holds');
  networkMonitor.setOnline(false);
  expect(await screen.findByText(/^Connect to download/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download the file' })).toBeDisabled();
});
