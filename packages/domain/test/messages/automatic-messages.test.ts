import { expect, test } from 'vitest';
import { AUTOMATIC_MESSAGE_WORDING, localizeMessageBody } from '../../src';

const { en: english, es: spanish } = AUTOMATIC_MESSAGE_WORDING;

test('the staff note of a "your turn" message is not translated', () => {
  const message = { kind: 'your_turn', body: `${english.your_turn}\nRoom 3` };
  expect(localizeMessageBody(message, 'es')).toBe(`${spanish.your_turn}\nRoom 3`);
});

test('a typed message that equals an automatic one is not translated', () => {
  const message = { kind: 'text', body: english.your_turn };
  expect(localizeMessageBody(message, 'es')).toBe(english.your_turn);
});
