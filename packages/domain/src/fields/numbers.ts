import * as v from 'valibot';
import { failWith } from './field-errors';

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(min, failWith('too_small')),
    v.maxValue(max, failWith('too_large')),
  );
}
