import { describe, expect, test } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import { createProblemResponse, mockRoute } from '../support/mock-api';
import { fillField, pressControl, renderSignedIn } from '../support/render-app';
import { buildPage, PRACTICE } from '../support/sample-data';

const OSEI = {
  id: 'pr_1',
  name: 'Dr. Amara Osei',
  specialty: 'Pediatrics',
  practiceId: PRACTICE.id,
  subscribed: true,
  practice: PRACTICE,
};
const ZHANG = {
  id: 'pr_2',
  name: 'Dr. Wei Zhang',
  specialty: 'Cardiology',
  practiceId: 'prac_2',
  subscribed: false,
  practice: { ...PRACTICE, id: 'prac_2', name: 'Hilltop Heart', city: 'Troy' },
};
const CONTACT_BUTTON = { name: /^(Request appointment|Message)$/ };

async function openDirectory() {
  const requests = mockRoute('get', '/providers', buildPage([OSEI, ZHANG]));
  const { networkMonitor } = await renderSignedIn('providers');
  await screen.findByText(OSEI.name);
  return { requests, networkMonitor };
}

async function openProvider(provider) {
  mockRoute('get', `/providers/${provider.id}`, provider);
  mockRoute('get', '/threads', buildPage([]));
  await renderSignedIn(`providers/${provider.id}`);
  await screen.findByText(provider.name);
}

describe('directory', () => {
  test('a row shows name, specialty, practice, city and subscription', async () => {
    await openDirectory();
    const subscribedRow = within(screen.getByRole('button', { name: /Osei/ }));
    for (const text of ['Pediatrics', PRACTICE.name, 'Albany', 'Subscribed']) {
      expect(subscribedRow.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByRole('button', { name: /Zhang/ })).not.toHaveTextContent(/Subscribed/);
  });

  test('the previous results stay while a search loads', async () => {
    await openDirectory();
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    mockRoute('get', '/providers', () => response);
    await fillField('Search providers', 'zhang');
    await screen.findByLabelText('Loading');
    expect(await screen.findByText(OSEI.name)).toBeOnTheScreen();

    resolveResponse(buildPage([ZHANG]));
    await waitFor(() => expect(screen.queryByText(OSEI.name)).not.toBeOnTheScreen());
  });

  test('an offline search does not show the previous results as its own', async () => {
    const { networkMonitor } = await openDirectory();
    networkMonitor.setOnline(false);
    await fillField('Search providers', 'zhang');
    await screen.findByText("You're offline");
    expect(screen.queryByText(OSEI.name)).not.toBeOnTheScreen();
  });

  test('the specialty picker searches all pages, ignoring case and accents', async () => {
    const { requests } = await openDirectory();
    const firstPage = Array.from({ length: 100 }, (_, index) => ({ name: `Allergy ${index}` }));
    mockRoute('get', '/providers/specialties', ({ query }) =>
      query.cursor ? buildPage([{ name: "Ménière's Disease" }]) : buildPage(firstPage, 'page-2'),
    );
    await pressControl('Specialty: All specialties');
    await fillField('Search specialties', 'dis MENIERE’S');
    await pressControl("Ménière's Disease", 'radio');
    await waitFor(() => expect(requests.at(-1).query.specialty).toBe("Ménière's Disease"));
  });

  test('the empty state clears the search and the filters', async () => {
    await openDirectory();
    mockRoute('get', '/providers', ({ query }) => buildPage(query.q ? [] : [OSEI]));
    await pressControl('Subscribed only', 'checkbox');
    await fillField('Search providers', 'nobody');
    await pressControl('Clear search and filters');
    expect(await screen.findByText(OSEI.name)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search providers')).toHaveDisplayValue('');
    expect(screen.getByRole('checkbox', { name: 'Subscribed only' })).not.toBeChecked();
  });

  test('a listed provider opens offline', async () => {
    const { networkMonitor } = await openDirectory();
    networkMonitor.setOnline(false);
    await pressControl(/Zhang/);
    expect(await screen.findByText(`Call the office ${PRACTICE.phone}`)).toBeOnTheScreen();
    expect(screen.getByText('120 River Road, Troy')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('a subscribed, linked provider offers a request and a message', async () => {
    await openProvider(OSEI);
    expect(screen.getAllByRole('button', CONTACT_BUTTON)).toHaveLength(2);
  });

  test.each([
    ['Not available in the app — contact the office directly', { ...OSEI, subscribed: false }],
    ['Ask this practice for an invite code', { ...ZHANG, subscribed: true }],
  ])('"%s" replaces the request and message buttons', async (notice, provider) => {
    await openProvider(provider);
    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Call the office/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', CONTACT_BUTTON)).not.toBeOnTheScreen();
  });

  test('a link to an unknown provider says so', async () => {
    mockRoute('get', '/providers/pr_unknown', createProblemResponse('not_found'));
    await renderSignedIn('providers/pr_unknown');
    expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
  });
});
