import { listNumberedPhrases, requireNearby, requireReading, type Sign } from '../sign';
import { FEVER, SEVERE_PAIN } from './symptoms';
import {
  BLEEDING,
  BLOOD_PRESSURE,
  BREATHING,
  DROWSINESS,
  PAIN,
  POSTPARTUM,
  PREGNANCY,
  SWELLING,
  VISION_CHANGE,
  VOMITING,
  YOUNG_INFANT,
} from './vocabulary';

export const PREGNANCY_AND_CHILD_SIGNS: Sign[] = [
  {
    name: 'Bleeding, pain or labor in pregnancy',
    anyOf: [PREGNANCY],
    withAnyOf: [
      BLEEDING,
      `bright red, car accident, contracciones, contractions, fluid leaking, gush, I fell,
      keeps getting hard, keeps getting wet, leaking fluid, leaking something, me caí,
      minutes apart, pone dura, rear ended, red blood, regular cramps, sale líquido,
      saliendo líquido, salió agua, salió líquido, salió mucha agua, soaked my underwear,
      tightening, trickle, water went, waters have gone, watery discharge`,
      requireNearby(PAIN, 'fuerte, left side, one side, ribs, right side, sharp, shoulder'),
      ...SEVERE_PAIN,
      listNumberedPhrases('cada # minutos, every # minutes', [2, 15]),
      requireNearby('manchando, spotting', PAIN),
    ],
  },
  {
    name: 'Ruptured membranes or reduced fetal movement',
    anyOf: [
      `contracciones cada, contractions every, decreased fetal movement, dolores cada, fewer kicks,
      no siento al bebé, not felt her kick, not felt her move, not felt the baby,
      reduced fetal movement, rompió la fuente, water broke`,
      requireNearby(
        'baby, bebé',
        `barely moved, barely moving, less active, less movement, moving less, mueve menos,
        no se ha movido, no se mueve, no siento que se mueva, not as active, not kicking, not moved,
        not moving, quieter than, stopped moving`,
      ),
      requireNearby('kick counts', 'down, low, only'),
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
        'dolor de cabeza, headache',
        `all day, bad, constant, fuerte, no se quita, not go away, not help, pounding, since,
        throbbing`,
      ),
      requireNearby('cara, face', SWELLING),
      requireNearby(
        'clots, coágulos',
        'big, egg, fist, golf ball, grandes, huge, large, lemon, plum, size',
      ),
      requireNearby('kicks, movement, moving', 'fewer, less, quiet, quieter, slowed'),
      'baby has been quiet, barely felt, no kicks, not felt any movement',
      requireNearby('discharge, flujo', 'foul, mal olor, smells awful, smells bad'),
      requireNearby(
        "barely feel, can't feel, no siento, not feel",
        'kick, move, movement, movimiento, moving, mueva, mueve, patadas',
      ),
    ],
  },
  {
    name: 'Sick young infant',
    anyOf: [
      YOUNG_INFANT,
      requireNearby('bebé', 'semanas'),
      requireNearby('baby, daughter, son', listNumberedPhrases('# weeks and', [1, 12])),
      'rectal temp, rectal temperature',
    ],
    withAnyOf: [
      ...FEVER,
      `caliente, feels cold, feels hot, feels warm, grunting, limp, more yellow, no come,
      no quiere comer, not eat, not eating, not feeding, not latch, not nursing, projectile,
      refusing, too sleepy`,
      requireNearby(VOMITING, 'green, verde'),
      requireReading('temp, temperature', [90, 96.7]),
      DROWSINESS,
      requireNearby(VOMITING, 'every, forceful'),
      requireNearby(BREATHING, 'forgets, holds, skips, stops'),
    ],
  },
  {
    name: "A child's breathing, limpness or dehydration",
    anyOf: [
      requireNearby('costillas, ribs', 'caving, hunde, hunden, pulling, sinking, sucking, tugging'),
      requireNearby('fontanelle, mollera, soft spot', 'abultada, bulging, hundida, sunken'),
      requireNearby('cries, cry, crying', 'no tears, without tears'),
      `aguadito, and limp, belly breathing, diaper has been dry, dry diaper since, eyes look sunken,
      flácido, floppy, gone limp, grunting with each breath, grunting with every breath,
      head bobbing, high pitched cry, inconsolable, limp and, listless, no ha mojado, no moja,
      no wet diaper, nose flaring, nostrils flaring, not had a wet diaper, not wet a diaper,
      only one wet diaper, retracting, retractions, sin lágrimas, still tugging, stridor,
      sunken eyes, too tired to feed, too tired to nurse, weak cry, went limp`,
    ],
  },
  {
    name: 'Intussusception',
    anyOf: [requireNearby('diaper, pañal', 'currant, gelatina, jelly')],
  },
];
