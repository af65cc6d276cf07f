import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

const PRODUCT_WORDS = ['patient', 'portal', 'clinic', 'practice', 'doctor', 'health'];

export const passwordEstimator = new ZxcvbnFactory({
  dictionary: { passwords: dictionary['passwords-common'], userInputs: PRODUCT_WORDS },
  graphs: adjacencyGraphs,
  // These two bound the time for which one estimate blocks the event loop.
  maxLength: 32,
  l33tMaxSubstitutions: 16,
});
