import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { pressControl, renderSignedIn } from '../support/render-app';
import { buildPage, MAYA, NOW, PRACTICE } from '../support/sample-data';

const ADULT = { ...MAYA, relationship: 'self', dateOfBirth: '1950-03-02', ownRecord: true };
const CHART_FIELDS = { patientId: MAYA.id, practiceId: PRACTICE.id, practice: PRACTICE };
const GRANT = {
  ...CHART_FIELDS,
  id: 'gr_1',
  email: 'sam@example.com',
  relationship: 'dependent',
  createdAt: NOW,
};

async function openRevocationDialog(response) {
  mockRoute('get', '/patients', buildPage([ADULT]));
  mockRoute('get', '/grants', buildPage([GRANT]));
  const revocations = mockRoute('delete', '/grants/:id', response);
  await renderSignedIn();
  await pressControl('Who has access');
  await pressControl('Remove access for sam@example.com');
  return revocations;
}

test.each([
  ['staff', 'Dana Whitfield', 'Dana Whitfield'],
  ['patient', null, 'Another person with access'],
  ['key', null, "The office's computer system"],
])('a %s viewer named %s shows as "%s"', async (viewerKind, viewerName, expected) => {
  const view = { ...CHART_FIELDS, id: '1', viewedAt: NOW, viewerKind, viewerName };
  mockRoute('get', '/record-views', buildPage([view]));
  await renderSignedIn('record-views');
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a guardian is not offered the access list', async () => {
  await renderSignedIn();
  await screen.findByRole('button', { name: 'Who viewed this record' });
  expect(screen.queryByRole('button', { name: 'Who has access' })).toBeNull();
});

test("Home gives the date on which a guardian's access ends", async () => {
  const endingGrants = [{ practiceId: PRACTICE.id, endsAt: '2027-02-20T05:00:00.000Z' }];
  mockRoute('get', '/patients', buildPage([{ ...MAYA, endingGrants }]));
  await renderSignedIn();
  expect(
    await screen.findByText("Your access to Maya's record ends on Feb 20, 2027"),
  ).toBeOnTheScreen();
});

test('a confirmed revocation is sent', async () => {
  const revocations = await openRevocationDialog(new Response(null, { status: 204 }));
  await pressControl('Yes, remove access');
  expect(await screen.findByText(/^sam@example.com no longer has access/)).toBeOnTheScreen();
  expect(revocations).toMatchObject([{ params: { id: GRANT.id } }]);
});

test('a failed revocation shows its error in the dialog', async () => {
  await openRevocationDialog(createProblemResponse('internal_error'));
  await pressControl('Yes, remove access');
  expect(await screen.findByText(/^That didn't work/)).toBeOnTheScreen();
  expect(screen.getByText('Remove access?')).toBeOnTheScreen();
});
