import { expect, test } from 'vitest';
import { readRows } from './read-file';

const PRACTITIONER = JSON.stringify({ resourceType: 'Practitioner', name: [{ text: 'Ida Roy' }] });

test.for([
  ['CSV', `Provider\n${'Ida Roy\n'.repeat(2000)}`, [50, 100]],
  ['NDJSON', Array(2000).fill(PRACTITIONER).join('\n'), [25, 50, 75, 100]],
])('the progress of reading %s rises to 100 percent', async ([, content, expectedPercents]) => {
  const percents = [];

  await readRows('providers', content, { onProgress: ({ percent }) => percents.push(percent) });

  expect(percents).toEqual(expectedPercents);
});
