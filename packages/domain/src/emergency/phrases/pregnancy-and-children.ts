import { requireNearby, requireReading, type Sign } from '../sign';
import {
  BLEEDING,
  BLOOD_PRESSURE,
  FEVER,
  PAIN,
  SWELLING,
  VISION_CHANGE,
  VOMITING,
} from './vocabulary';

const PREGNANCY = `pregnant, weeks along, trimester, weeks gestation, positive pregnancy test,
  embarazada, semanas de embarazo, meses de embarazo`;
const POSTPARTUM = `postpartum, post partum, gave birth, giving birth, I delivered, since delivery,
  c section, cesarean, just had a baby, posparto, di a luz, cesárea`;
const YOUNG_INFANT = `newborn, day old, week old, wk old, 1 month old, one month old, 2 month old,
  two month old, recién nacido, semanas de nacido, días de nacido, bebé de un mes`;

export const PREGNANCY_AND_CHILD_SIGNS: Sign[] = [
  {
    name: 'Bleeding, pain or labor in pregnancy',
    anyOf: [PREGNANCY],
    withAnyOf: [
      BLEEDING,
      'red blood, gush, leaking fluid, fluid leaking, contractions, I fell, contracciones, me caí',
      requireNearby(PAIN, 'sharp, one side, left side, right side, shoulder, ribs, fuerte'),
    ],
  },
  {
    name: 'Ruptured membranes or reduced fetal movement',
    anyOf: [
      `water broke, not felt the baby, fewer kicks, decreased fetal movement, reduced fetal movement,
      not felt her move, not felt her kick, rompió la fuente, no siento al bebé`,
      requireNearby(
        'baby, bebé',
        `not moving, not moved, moving less, less movement, less active, barely moved,
      barely moving, stopped moving, not kicking, no se mueve, mueve menos, no se ha movido`,
      ),
    ],
  },
  {
    name: 'Preeclampsia, infection or hemorrhage around birth',
    anyOf: [PREGNANCY, POSTPARTUM],
    withAnyOf: [
      ...FEVER,
      VISION_CHANGE,
      requireReading(BLOOD_PRESSURE, [140, 300]),
      requireNearby(
        'headache, dolor de cabeza',
        'bad, pounding, not go away, not help, constant, since, no se quita',
      ),
      requireNearby('face, cara', SWELLING),
      requireNearby('clots, coágulos', 'large, big, size, golf ball, egg, grandes'),
      requireNearby('moving, movement, kicks', 'less, fewer, slowed, quiet, quieter'),
    ],
  },
  {
    name: 'Sick young infant',
    anyOf: [YOUNG_INFANT, requireNearby('bebé', 'semanas')],
    withAnyOf: [
      ...FEVER,
      'not eat, not eating, not feeding, not nursing, refusing, projectile, feels hot, limp, no quiere comer',
      requireNearby(VOMITING, 'green, verde'),
    ],
  },
  {
    name: "A child's breathing, limpness or dehydration",
    anyOf: [
      requireNearby('ribs, costillas', 'pulling, sucking, sinking, caving, hunden, hunde'),
      requireNearby('soft spot, fontanelle, mollera', 'bulging, sunken, hundida, abultada'),
      requireNearby('cry, crying, cries', 'no tears, without tears'),
      `retractions, stridor, grunting, nostrils flaring, floppy, went limp, gone limp, limp and,
      and limp, listless, inconsolable, no wet diaper, not had a wet diaper, only one wet diaper,
      dry diaper since, diaper has been dry, sunken eyes, eyes look sunken, flácido,
      aguadito, sin lágrimas, no ha mojado, no moja`,
    ],
  },
];
