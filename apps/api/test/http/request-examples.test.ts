import * as v from 'valibot';
import { expect } from 'vitest';
import { buildOpenApiDocument } from '../../src/http/openapi';
import { routes } from '../../src/routes';
import { requestVisit } from '../support/factories';
import { test } from '../support/fixtures';

const { paths } = buildOpenApiDocument(routes, []);

function getExample(method, path) {
  return paths[path][method.toLowerCase()].requestBody.content['application/json'].example;
}

test("every example body passes its route's schema", () => {
  const invalidRoutes = routes.filter(
    ({ method, path, body }) => body && !v.is(body, getExample(method, path)),
  );

  expect(
    invalidRoutes.map(({ path }) => path),
    'routes with a required field that needs a value in request-examples.ts',
  ).toEqual([]);
});

test('the example confirms a request unedited', async ({ clinic, account }) => {
  const { id } = await requestVisit(clinic, account);
  const example = getExample('POST', '/staff/appointments/{id}/confirm');

  const appointment = await clinic.staff.post(`/staff/appointments/${id}/confirm`, example);

  expect(appointment.status).toBe('confirmed');
});

test("the demographics example passes the country's rules", async ({ account }) => {
  const example = getExample('PUT', '/demographics/{patientId}');

  expect(await account.put(`/demographics/${account.patientId}`, example)).toMatchObject(example);
});
