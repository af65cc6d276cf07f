import * as v from 'valibot';
import { expect, test } from 'vitest';
import { InstantInputSchema } from '../../src';
import { findFirstError } from '../support/parsing';

test.for(['2027-03-14T13:00Z', '2027-03-14T09:00:00-04:00', '2027-03-14T13:00:00.000000+00:00'])(
  '%s is converted to UTC',
  (input) => {
    expect(v.parse(InstantInputSchema, input)).toBe('2027-03-14T13:00:00.000Z');
  },
);

test.for(['2027-03-14T09:00:00', '2027-03-14', '2027-02-31T09:00:00Z', '2027-03-14T24:00:00Z'])(
  '%s is not an instant',
  (input) => {
    expect(findFirstError(InstantInputSchema, input).code).toBe('invalid_instant');
  },
);
