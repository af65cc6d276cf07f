import { requireNearby, requireReading, type Sign } from '../sign';
import {
  BLOOD_PRESSURE,
  DIFFICULTY,
  DIZZINESS,
  INFLAMED,
  PAIN,
  SWELLING,
  VOMITING,
  WEAKNESS,
} from './vocabulary';

const CHEST = 'chest, breastbone, sternum, pecho';
const BREATHING = 'breath, get air, enough air, respirar, respira, respirando, respiración';
const SWEATING = 'sweat, sweaty, clammy, sudor, sudando';
const CALF = 'calf, pantorrilla';
const ONE_LEG = `left leg, right leg, one leg, lower leg, left thigh, right thigh, behind my knee,
  pierna izquierda, pierna derecha`;
const PALPITATIONS = [
  'palpitations, afib, a fib, palpitaciones, taquicardia',
  requireNearby(
    'heart, heartbeat, pulse, corazón',
    `racing, races, pounding, fluttering, skipping, irregular,
  fast, rapid, acelerado`,
  ),
];

export const HEART_AND_LUNG_SIGNS: Sign[] = [
  {
    name: 'Chest discomfort',
    anyOf: [
      requireNearby(CHEST, PAIN),
      requireNearby(
        CHEST,
        `pressure, tight, tightness, tightening, heavy, heaviness, squeezing, crushing,
      discomfort, elephant, sitting on, band, weight on, presión, opresión, apretado, aprieta, peso`,
      ),
      requireNearby('defibrillator, ICD, desfibrilador', 'shock, fired, went off, descarga'),
    ],
  },
  {
    name: 'Heart attack without chest pain',
    anyOf: [
      requireNearby('jaw, left arm, shoulder blades, mandíbula, brazo izquierdo', PAIN),
      requireNearby(CHEST, 'burning, ardor'),
      'indigestion, heartburn, acidez',
    ],
    withAnyOf: [
      SWEATING,
      'winded, nitro, nitroglycerin',
      requireNearby('jaw, left arm', 'nausea, nauseous, nauseated, spreading, radiating'),
    ],
  },
  {
    name: 'Breathlessness',
    anyOf: [
      `short of breath, shortness of breath, SOB, out of breath, breathless, breathlessness,
      gasping, suffocating, choking, not breathing, stopped breathing, can't finish a sentence,
      can't speak in full sentences, falta de aire, falta de aliento, sin aire, me ahogo, ahogando,
      no respira, asfixia`,
      requireNearby(BREATHING, DIFFICULTY),
      requireNearby(
        BREATHING,
        `fast, faster, rapid, rapidly, labored, shallow, heavy, worse, pauses, hurts,
      sharp, stabbing, fighting, agitado, duele`,
      ),
      requireNearby('winded', 'rest, sitting, talking, lying, just, bathroom, room, few steps'),
      requireNearby(
        'lips, face, labios, cara',
        'blue, bluish, gray, grey, purple, dusky, morado, azul',
      ),
      requireNearby(
        'cough, tos, toser, tosiendo, tosí',
        'up blood, with blood, bloody, blood streaked, streaks of blood, red blood, frothy, sangre',
      ),
      'coughing blood, turning blue',
    ],
  },
  {
    name: 'Asthma that treatment does not relieve',
    anyOf: [
      requireNearby(
        'inhaler, albuterol, nebulizer, neb, breathing treatment, inhalador, salbutamol',
        `not helping, not working, not lasting, barely helps, no relief, no better, every hour,
      every 2 hours, every two hours, still wheezing, no ayuda, no funciona, no hace efecto`,
      ),
    ],
  },
  {
    name: 'Fluid in the lungs',
    anyOf: [
      "can't lie flat, can't lay flat, can't lie down, sleep sitting up, recliner, propped up, dormir sentado",
    ],
    withAnyOf: [BREATHING, SWELLING, 'winded, heart failure, CHF, drowning'],
  },
  {
    name: 'Abnormal rhythm with poor circulation',
    anyOf: [
      ...PALPITATIONS,
      requireReading('pulse, heart rate, hr', [40, 49], [115, 129]),
      requireReading(BLOOD_PRESSURE, [86, 92]),
    ],
    withAnyOf: [DIZZINESS, SWEATING, WEAKNESS, 'winded, not slow, not stop, for hours'],
  },
  {
    name: 'Dangerous pulse, blood pressure or oxygen',
    anyOf: [
      requireReading('pulse, heart rate, heartrate, heartbeat, hr, latidos', [20, 39], [130, 300]),
      requireReading(BLOOD_PRESSURE, [50, 85], [180, 300]),
      requireReading('diastolic, bottom number', [120, 200]),
      requireReading(
        'oxygen, o2, spo2, sats, saturation, pulse ox, oximeter, oxígeno, saturación',
        [50, 90],
      ),
    ],
  },
  {
    name: 'Blood clot in a limb',
    anyOf: [
      requireNearby(CALF, SWELLING),
      requireNearby(ONE_LEG, SWELLING),
      requireNearby(CALF, INFLAMED),
      requireNearby(CALF, 'bigger, larger, twice the size'),
    ],
    withAnyOf: [PAIN, INFLAMED, 'than the other, flight, surgery, tight, vuelo, cirugía'],
  },
  {
    name: 'Calf pain with a risk of clots',
    anyOf: [requireNearby(CALF, PAIN)],
    withAnyOf: [SWELLING, INFLAMED, 'flight, surgery, clot, vuelo, cirugía'],
  },
  {
    name: 'Limb without circulation',
    anyOf: [
      requireNearby(
        'foot, leg, toes, hand, arm, pie, pierna',
        'cold, frío, fría',
        'pale, blue, white, purple, mottled, pálido, morado',
      ),
      requireNearby('toe, foot, dedo', 'turning black, gone black, negro'),
    ],
  },
  {
    name: 'Airway swelling',
    anyOf: [
      requireNearby('tongue, lip, lengua, labio', SWELLING),
      requireNearby(
        'throat, garganta',
        'closing, tight, tighter, tightness, tightening, cierra, cerrando',
      ),
      requireNearby('swallow, open my mouth, tragar', 'drooling, saliva, spit, muffled, babea'),
      requireNearby('epipen, epi pen, epinephrine, epinefrina', 'used, gave, usé, puse'),
      `throat swelling, throat is swollen, throat feels swollen, tongue feels thick, can't swallow,
      stuck in my throat, garganta hinchada, no puedo tragar`,
    ],
  },
  {
    name: 'Hives with a second symptom',
    anyOf: ['hives, welts, allergic reaction, stung, ronchas, reacción alérgica'],
    withAnyOf: [VOMITING, DIZZINESS, 'wheezing, hoarse', requireNearby('face, cara', SWELLING)],
  },
];
