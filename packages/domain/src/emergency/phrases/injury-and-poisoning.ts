import { requireNearby, type Sign } from '../sign';
import {
  BLEEDING,
  BLOOD_THINNER,
  DIZZINESS,
  DROWSINESS,
  PAIN,
  VISION_CHANGE,
  VOMITING,
} from './vocabulary';

const MEDICINE = `pills, tablets, medicine, medication, meds, tylenol, acetaminophen, ibuprofen,
  insulin, gummies, vitamins, pastillas, medicamento`;

export const INJURY_AND_POISONING_SIGNS: Sign[] = [
  {
    name: 'Head injury with a warning sign',
    anyOf: [
      requireNearby(
        'head, forehead, cabeza',
        'hit, hitting, bumped, banged, struck, smacked, knocked, fell, injury, golpe, golpeó, pegó',
      ),
      'concussion',
    ],
    withAnyOf: [
      BLOOD_THINNER,
      VOMITING,
      DROWSINESS,
      DIZZINESS,
      VISION_CHANGE,
      'knocked out, pupil, worse, worsening',
    ],
  },
  {
    name: 'Bleeding that does not stop',
    anyOf: [
      requireNearby(
        `${BLEEDING}, nosebleed`,
        `not stop, not stopped, not stopping, can't stop, can't get it to stop,
      heavily, gushing, spurting, pouring, soaking, profusely, no para, no deja, mucho`,
      ),
      requireNearby('pad, tampon, toalla', 'hour, hourly, hora'),
      'hemorrhaging, hemorragia',
    ],
  },
  {
    name: 'Serious injury',
    anyOf: [
      requireNearby(
        'cut, gash, wound, cortada, herida',
        'deep, gaping, see bone, see fat, profunda',
      ),
      requireNearby(
        'arm, leg, wrist, ankle, bone, brazo, hueso',
        'deformed, sticking out, odd angle, weird angle, looks bent, looks crooked',
      ),
      requireNearby(
        'burn, scalded, quemadura, quemó',
        'boiling, grease, charred, blistering, hirviendo',
      ),
      `hit by a car, gunshot, been stabbed by, electrocuted, nearly drowned, almost drowned, snake bite,
      bitten by a snake, bitten by a bat, strangled, raped, atropellado, atropelló`,
    ],
  },
  {
    name: 'Fall or crash with a warning sign',
    anyOf: ['fell, fall, fallen, car accident, crash, rear ended, cayó, caí, choque'],
    withAnyOf: [
      BLOOD_THINNER,
      `can't get up, can't stand, can't walk, can't move, can't put weight, can't bear weight,
      no puedo levantar, no puedo levantarse, no puedo caminar`,
      requireNearby('neck, cuello', PAIN),
    ],
  },
  {
    name: 'Poisoning or overdose',
    anyOf: [
      `overdose, poisoned, poison control, carbon monoxide, button battery, sobredosis, envenenado,
      intoxicado, monóxido`,
      requireNearby(
        'swallowed, ate, eaten, drank, ingested, chewed, got into, tragó, tomó, bebió, comió',
        `battery, batteries, magnet, coin, bleach, cleaner, detergent, pod, antifreeze, poison, chemical,
      pila, batería, imán, moneda, cloro, veneno`,
      ),
      requireNearby(
        'got into, ate some of my pills, ate a bunch, open bottle, comió',
        'pills, tablets, gummies, vitamins, pill organizer, pastillas',
      ),
      requireNearby(
        'took, taken, swallowed, gave, tomé, tomó',
        'too many, too much, whole bottle, entire bottle, half a bottle, handful, demasiadas, frasco entero, todo el frasco, muchas pastillas',
      ),
      requireNearby(
        MEDICINE,
        'accidentally took, accidentally gave, accidentally injected, took a bunch, took the wrong, took double',
      ),
    ],
  },
  {
    name: 'Alcohol withdrawal',
    anyOf: ['stopped drinking, quit drinking, last drink, dejé de beber'],
    withAnyOf: ['shaking, shaky, tremor, seeing things, temblando, temblores'],
  },
];
