import { listNumberedPhrases, requireNearby, requireReading } from '../sign';
import { BLOOD, PAIN, SEVERE, STOOL } from './vocabulary';

export const HEADACHE = [
  'headache, jaqueca, migraine, migraña',
  requireNearby('cabeza, head', PAIN),
];
export const FEVER = [
  `ardiendo, burning up, calentura, chills, escalofríos, febrile, fever, feverish, fiebre,
  high temp, high temperature, rigors, running a temp, running a temperature, shivering, shivers,
  shivery, spiking, teeth chattering`,
  requireReading('temp, temperatura, temperature, thermometer', [100.4, 110], [38, 43]),
  requireReading('running, spiked', [100.4, 106]),
  listNumberedPhrases('101.#, 102.#, 103.#, 38.# de temperatura, 39.# de temperatura', [0, 9]),
];
export const STIFF_NECK = requireNearby(
  'cuello, neck, nuca',
  `barely move, can't bend, can't move, can't turn, duro, look down, not bend, not move, rigid,
  rigidez, stiff, stiffness, tieso`,
);
export const HIGH_FEVER = [
  `102 fever, 103 fever, 104 fever, 39 de fiebre, 40 de fiebre, fiebre alta, high fever,
  mucha fiebre, rigors, shaking chills, teeth chattering`,
  requireReading('calentura, fever, fiebre, temp, temperature', [102, 110], [38.9, 43]),
];
export const PALPITATIONS = [
  'a fib, afib, palpitaciones, palpitations, SVT, tachycardia, taquicardia',
  requireNearby(
    'corazón, heart, heartbeat, pulse',
    `a mil, acelerado, all over the place, beating hard, erratic, fast, feels funny, flip flopping,
    flipping, flopping, fluttering, galloping, going crazy, hammering, irregular, jumping, lento,
    mile a minute, not settle, out of my chest, out of rhythm, pauses, pounding, quivering, races,
    racing, rapid, se me sale, skipping, slow, speeds up, thumping, uneven`,
  ),
  requireReading('heart rate, hr, pulse', [40, 49], [115, 129]),
];
export const SEVERE_PAIN = [
  requireNearby(PAIN, SEVERE),
  "can't get comfortable, doubled over, lot of pain, mucho dolor",
];
export const PROSTRATION = `and weak, barely get out of bed, barely stand, barely walk,
  can't get out of bed, can't lift my head, can't sit up, can't stand up, extremely weak, feel weak,
  had to crawl, mucha debilidad, no strength, siento débil, sin fuerzas, so weak, too sick to,
  too weak, weak and, weaker, y débil`;
export const PALLOR = `ashen, clammy, cold and blotchy, cold and sweaty, cold sweat, gray and,
  looks gray, looks grey, mottled, pale, pálido, sudando frío, sudor frío, white as a`;
export const JAUNDICE = [
  'ictericia, jaundice',
  requireNearby(
    'eyes, ojos, piel, skin',
    'amarillo, gone yellow, look yellow, turning yellow, yellow tint, yellowish',
  ),
  'eyes are yellow, skin is yellow, yellow eyes, yellow skin',
];
export const LOW_URINE = `1 wet diaper, barely going pee, damp diaper, dark urine, dehydrated,
  deshidratado, fewer wet diapers, less urine, not much urine, not peeing much, one wet diaper,
  peeing less, urinating less, urine is dark`;
export const GUT_BLEEDING = [
  'blood in my diarrhea, blood in my poop, blood in my stool, blood in the toilet, rectal bleeding',
  requireNearby(STOOL, BLOOD),
];
