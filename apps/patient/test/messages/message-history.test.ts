import { expect, test } from '@jest/globals';
import {
  addSentMessage,
  appendOlderPage,
  applyRetractions,
  mergeNewestPage,
} from '../../src/features/messages/message-history';
import { buildPage } from '../support/sample-data';
import { buildMessage, OWN_SENDER } from './sample-messages';

function buildRange(newestSequence, oldestSequence, overrides) {
  const items = Array.from({ length: newestSequence - oldestSequence + 1 }, (_, index) =>
    buildMessage(newestSequence - index, overrides),
  );
  return buildPage(items, `before-${oldestSequence}`);
}

test.each([
  ['overlaps', buildRange(12, 9)],
  ['adjoins', buildRange(12, 11)],
])('a newest page that %s the history extends it', (_relation, page) => {
  expect(mergeNewestPage(buildRange(10, 5), page)).toEqual(buildRange(12, 5));
});

test('a newest page beyond a gap replaces the history', () => {
  expect(mergeNewestPage(buildRange(10, 5), buildRange(14, 12))).toEqual(buildRange(14, 12));
});

test('a gap below a sent message does not survive a sync', () => {
  const history = addSentMessage(buildRange(10, 5), buildMessage(20));
  expect(mergeNewestPage(history, buildRange(23, 21))).toEqual(buildRange(23, 21));
});

test('a message sent during a sync is kept', () => {
  const history = addSentMessage(buildRange(10, 5), buildMessage(11));
  expect(mergeNewestPage(history, buildRange(10, 8))).toEqual(buildRange(11, 5));
});

test('a sent message that a sync already delivered is not added again', () => {
  expect(addSentMessage(buildRange(10, 5), buildMessage(10))).toEqual(buildRange(10, 5));
});

test("the staff's read mark extends to messages before the newest page", () => {
  const readFields = { ...OWN_SENDER, state: 'read' };
  const merged = mergeNewestPage(buildRange(10, 5, OWN_SENDER), buildRange(10, 8, readFields));
  expect(merged).toEqual(buildRange(10, 5, readFields));
});

test('an older page requested before a retraction does not restore the body', () => {
  const history = applyRetractions(buildRange(6, 5), [4]);
  const { items } = appendOlderPage(history, 'before-5', buildRange(4, 4));
  expect(items.at(-1)).toMatchObject({ sequence: 4, body: 'The office removed this message.' });
});

test('an older page requested before the history was replaced is ignored', () => {
  const history = buildRange(23, 21);
  expect(appendOlderPage(history, 'before-5', buildRange(4, 2))).toEqual(history);
});
