import { expect } from '@playwright/test';
import { sendDocument, uploadPdf } from '../../apps/api/test/support/documents';
import { createPdf } from '../../dev/demo-clinic/create-pdf';
import { expectAccessibleScreen } from '../support/accessibility';
import { test } from '../support/fixtures';

const LINK_URL = 'https://library.example/sleep';

test('a PDF renders lazily, zooms and becomes read, with no outside request', async ({
  app,
  page,
  api,
  clinic,
  account,
}) => {
  const pages = Array.from({ length: 30 }, (_, index) => ({
    heading: `Day ${index + 1}`,
    lines: ['Take a short walk.'],
  }));
  await uploadPdf(clinic, account.patientId, createPdf(pages));
  await uploadPdf(clinic, account.patientId, '%PDF-1.7 truncated', 'Lab letter');
  await sendDocument(clinic, account.patientId);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await app.signIn(account, 'documents');
  await expect(app.getButton(/Care plan/)).toContainText('Unread');
  await expectAccessibleScreen(page, 'documents');
  expect(requestedUrls.filter((url) => url.includes('pdf-viewer'))).toEqual([]);

  await app.pressButton(/Care plan/);
  const viewer = page.getByTitle('Care plan').contentFrame();
  await expect(viewer.getByText('Day 1', { exact: true })).toBeVisible();
  await expect(app.getText('Page 1 of 30')).toBeVisible();
  expect(await viewer.locator('.page canvas').count()).toBeLessThan(5);
  await expectAccessibleScreen(page, 'document-pdf');

  const getCanvasWidth = () =>
    viewer
      .locator('.page canvas')
      .first()
      .evaluate(({ width }) => width);
  const fittedWidth = await getCanvasWidth();
  await app.pressButton('Zoom in');
  await expect.poll(getCanvasWidth).toBeGreaterThan(1.4 * fittedWidth);

  await viewer.getByRole('region').last().scrollIntoViewIfNeeded();
  await expect(viewer.getByText('Day 30')).toBeVisible();
  await expect(app.getText('Page 30 of 30')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getButton(/Care plan/)).not.toContainText('Unread');
  await app.pressButton(/Lab letter/);
  await expect(app.getText('This file is damaged')).toBeVisible();
  await expectAccessibleScreen(page, 'document-damaged');
  expect(requestedUrls.filter((url) => url.startsWith('http') && !url.startsWith(api.url))).toEqual(
    [],
  );
});

test('a linked page is isolated from the session', async ({
  app,
  page,
  context,
  clinic,
  account,
}) => {
  const receivedHeaders = [];
  await context.route('https://library.example/**', async (route) => {
    receivedHeaders.push(await route.request().allHeaders());
    await route.fulfill({ contentType: 'text/html', body: '<h1>Keep a regular bedtime</h1>' });
  });
  const link = { title: 'Healthy sleep', kind: 'link', url: LINK_URL, body: null };
  const { id } = await sendDocument(clinic, account.patientId, link);

  await app.signIn(account, `documents/${id}`);
  const heading = page.getByTitle(link.title).contentFrame().getByRole('heading');
  await expect(heading).toHaveText('Keep a regular bedtime');
  expect(await heading.evaluate(() => globalThis.origin)).toBe('null');
  expect(await heading.evaluate(() => globalThis.credentialless)).toBe(true);
  await expect(app.getText(/This page is from library\.example/)).toBeVisible();
  await expectAccessibleScreen(page, 'document-link');

  const tabPromise = context.waitForEvent('page');
  await app.pressButton('Open in a new tab');
  const tab = await tabPromise;
  await expect(tab).toHaveURL(LINK_URL);
  expect(await tab.evaluate(() => globalThis.opener)).toBeNull();
  const headerNames = receivedHeaders.flatMap(Object.keys);
  expect(headerNames.filter((name) => ['authorization', 'referer'].includes(name))).toEqual([]);
});
