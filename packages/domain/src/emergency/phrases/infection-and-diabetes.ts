import { requireNearby, requireReading, type Sign } from '../sign';
import { DROWSINESS, FEVER, INFLAMED, PAIN, STIFF_NECK, SWELLING, VOMITING } from './vocabulary';

const JOINT = 'joint, knee, elbow, hip, ankle, wrist, rodilla, articulación';
const GLUCOSE = 'sugar, glucose, BG, glucometer, meter, dexcom, CGM, azúcar';

export const INFECTION_AND_DIABETES_SIGNS: Sign[] = [
  {
    name: 'Fever with weak immunity',
    anyOf: FEVER,
    withAnyOf: [
      `chemo, chemotherapy, neutropenic, transplant, immunocompromised, immunosuppressed, leukemia,
      lymphoma, methotrexate, humira, dialysis, PICC, central line, splenectomy, no spleen,
      sickle cell, quimio, quimioterapia, trasplante`,
    ],
  },
  {
    name: 'Fever with a serious source',
    anyOf: FEVER,
    withAnyOf: [
      STIFF_NECK,
      'flank, confused, confusion, incision, wound, ulcer, catheter, costado, confundido, herida',
      requireNearby('back, side, kidney, espalda, riñón', PAIN),
      requireNearby(JOINT, SWELLING),
      requireNearby(JOINT, INFLAMED),
      requireNearby('spots, dots, rash, manchas', 'purple, bruise, moradas'),
      requireNearby('heart, corazón', 'racing, pounding, acelerado'),
      requireNearby('surgery, operation, cirugía', 'days ago, last week, since, after, después'),
    ],
  },
  {
    name: 'Extreme temperature',
    anyOf: [
      requireReading('fever, temp, temperature, fiebre', [104, 110], [40, 43], [85, 94.9]),
      'heat stroke, heatstroke, golpe de calor',
    ],
  },
  {
    name: 'Spreading infection or dangerous rash',
    anyOf: [
      'red streak, raya roja, línea roja',
      requireNearby('red line', 'up, toward, spreading'),
      requireNearby(
        'redness, red area, cellulitis, infection, enrojecimiento',
        'spreading, doubled, past the line, moving up, extiende, extendiendo',
      ),
      requireNearby(
        'rash, spots, dots, manchas',
        'not fade, not blanch, non blanching, no desaparecen',
      ),
      requireNearby('rash, skin', 'peeling, blisters', 'mouth, lips, eyes'),
    ],
  },
  {
    name: 'Dangerous glucose (mg/dL)',
    anyOf: [
      requireReading(GLUCOSE, [20, 54], [400, 1500]),
      requireNearby(GLUCOSE, 'reads HI, says HI'),
      requireNearby('ketones, cetonas', 'large, high, moderate, altas'),
    ],
  },
  {
    name: 'Abnormal glucose (mg/dL) with symptoms',
    anyOf: [
      requireReading(GLUCOSE, [55, 65], [250, 399]),
      'ketones, type 1, out of insulin, cetonas',
    ],
    withAnyOf: [VOMITING, DROWSINESS, 'fruity, nauseous, nauseated, not come up'],
  },
];
