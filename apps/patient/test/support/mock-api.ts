import { PROBLEM_STATUSES } from '@portal/domain';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { DEFAULT_PREFS } from '../notifications/sample-prefs';
import { buildPage, EMPTY_HOME, MAYA, NOW } from './sample-data';

export const API_URL = 'https://api.test';

export function buildProblem(code, errors) {
  const status = PROBLEM_STATUSES[code];
  return { type: 'about:blank', title: code, status, code, detail: code, errors };
}

export function createProblemResponse(code, errors) {
  return HttpResponse.json(buildProblem(code, errors), { status: PROBLEM_STATUSES[code] });
}

/** `result` is a body, a Response, or a function of `{params, query, body}` that returns one. */
function createHandler(method, path, result, receivedRequests = []) {
  return http[method](API_URL + path, async ({ request, params }) => {
    const text = await request.text();
    const received = {
      params,
      query: Object.fromEntries(new URL(request.url).searchParams),
      headers: Object.fromEntries(request.headers),
      body: text ? JSON.parse(text) : undefined,
    };
    receivedRequests.push(received);
    const value = typeof result === 'function' ? await result(received) : result;
    if (value instanceof Response) return value.clone();
    return HttpResponse.json(value, { headers: { date: new Date(NOW).toUTCString() } });
  });
}

/** Most tests pass through Home or Settings, so their requests always have an answer. */
export const mockApi = setupServer(
  createHandler('get', '/patients', buildPage([MAYA])),
  createHandler('get', '/account', { email: 'elena@example.com', isEmailVerified: true }),
  createHandler('put', '/account/language', new HttpResponse(null, { status: 204 })),
  createHandler('get', '/home', EMPTY_HOME),
  createHandler('get', '/appointments/:id/earlier-times', { isWaiting: false, offers: [] }),
  createHandler('get', '/queue', { visits: [] }),
  createHandler('get', '/family', { members: [], visits: [], charts: [] }),
  createHandler('get', '/notification-prefs', DEFAULT_PREFS),
  createHandler('get', '/discount-card/:patientId', createProblemResponse('not_found')),
  ...['/appointments', '/broadcasts', '/documents', '/providers', '/threads'].map((path) =>
    createHandler('get', path, buildPage([])),
  ),
);

/** Answers a route for the current test. Returns the list to which its requests are added. */
export function mockRoute(method, path, result) {
  const receivedRequests = [];
  mockApi.use(createHandler(method, path, result, receivedRequests));
  return receivedRequests;
}
