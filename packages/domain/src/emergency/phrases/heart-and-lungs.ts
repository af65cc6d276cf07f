import {
  combinePhrases,
  listNumberedPhrases,
  requireNearby,
  requireReading,
  type Sign,
} from '../sign';
import { PALPITATIONS } from './symptoms';
import {
  BLOOD,
  BLOOD_PRESSURE,
  BREATHING,
  DIFFICULTY,
  DIZZINESS,
  INFLAMED,
  PAIN,
  POSTPARTUM,
  PREGNANCY,
  SWEATING,
  SWELLING,
  VOMITING,
  WEAKNESS,
} from './vocabulary';

const CHEST = `around my heart, breast bone, breastbone, chest, over my heart, pecho, rib cage,
  ribcage, sternum`;
const CALF = 'calf, pantorrilla';
const ONE_LEG = `back of my knee, back of my leg, behind my knee, left leg, left thigh, lower leg,
  one leg, one of my legs, pierna derecha, pierna izquierda, right leg, right thigh, whole arm,
  whole leg`;

export const HEART_AND_LUNG_SIGNS: Sign[] = [
  {
    name: 'Chest discomfort',
    anyOf: [
      requireNearby(CHEST, PAIN),
      requireNearby(
        CHEST,
        `apretado, aprieta, band, brick, cerrando, clenching, constricted, crushing, discomfort,
        elefante, elephant, fullness, gripping, heaviness, heavy, molestia, opresión, oprime,
        pesadez, pesado, peso, presión, pressure, sitting on, something pushing, squeezing,
        standing on, tight, tightening, tightness, twinge, uncomfortable, vice, vise, weight on`,
      ),
      requireNearby('defibrillator, desfibrilador, ICD', 'descarga, fired, shock, went off'),
      'angina is worse, duele el corazón, heart hurts, heart pain',
      requireNearby(
        'nitro, nitroglycerin',
        'no relief, not help, not working, second, taken, third, tomé, took',
      ),
      requireNearby(
        'ache, pressure, squeezing, tightness',
        'down both arms, down my left arm, into my jaw',
      ),
    ],
  },
  {
    name: 'Heart attack without chest pain',
    points: 4,
    anyOf: [
      requireNearby(
        `both arms, brazo izquierdo, jaw, left arm, left shoulder, mandíbula, quijada,
        shoulder blades, upper back`,
        PAIN,
      ),
      requireNearby(CHEST, 'ardor, burning'),
      'acidez, heartburn, indigestion',
    ],
    withAnyOf: [
      SWEATING,
      'nitro, nitroglycerin, winded',
      requireNearby('jaw, left arm', 'nausea, radiating, spreading'),
      requireNearby('going into, radiating, shooting, spreading', 'arm, jaw, neck'),
    ],
  },
  {
    name: 'Breathlessness',
    anyOf: [
      `ahogando, air hunger, asfixia, breathing is bad, breathless, breathlessness,
      can't fill my lungs, can't finish a sentence, can't speak in full sentences, catch my breath,
      choking, falta de aire, falta de aliento, falta la respiración, falta mucho el aire,
      faltaba el aire, faltando el aire, falte el aire, feel like I am drowning,
      few words at a time, gasping, get my breath, huffing and puffing, lack of air, me ahogo,
      no agarro aire, no me alcanza el aire, no respira, not breathing, out of breath, red zone,
      short of breath, shortness of breath, sin aire, smothering, SOB, starved for air,
      stopped breathing, suffocating, through a straw, turned dusky`,
      requireNearby(BREATHING, DIFFICULTY),
      requireNearby(
        BREATHING,
        `agitado, duele, fast, faster, fighting, funny, gurgling, heavy, high pitched, hurts,
        labored, noisy, pain when, pain with, painful, pauses, pulling in, quick, rapid, rapidly,
        rápido, rattling, shallow, sharp, squeaky, stabbing, stabs, strange, sucking in, weird,
        whistle, worse`,
      ),
      requireNearby(
        'winded',
        `bathroom, easily, few steps, just, lying, more, new, rest, room, sitting, so, stairs,
        talking, walking`,
      ),
      requireNearby(
        'around the mouth, cara, face, fingernails, fingertips, labios, lips',
        'azul, blue, bluish, dusky, gray, grey, morado, purple',
      ),
      requireNearby(
        'cough, tos, toser, tosí, tosiendo',
        `${BLOOD}, blood in it, blood streaked, clots, coágulos, frothy, pink, pink foam,
        rust colored, streaks of blood`,
      ),
      `blood in my phlegm, blood in my sputum, coughing blood, escupiendo sangre, puso morado,
      spitting blood, spitting out blood, spitting up blood, turning blue, went blue`,
      requireNearby(
        PAIN,
        'al respirar hondo, deep breath, when I breathe, when I inhale, with each breath',
      ),
      combinePhrases(DIFFICULTY, 'breathe comfortably, breathe good, breathe normally, breathe ok'),
    ],
  },
  {
    name: 'Blood with a cough',
    points: 3,
    anyOf: ['cough, tos, tosiendo'],
    withAnyOf: [BLOOD],
  },
  {
    name: 'Asthma that treatment does not relieve',
    anyOf: [
      requireNearby(
        'albuterol, breathing treatment, inhalador, inhaler, neb, nebulizer, puffs, salbutamol',
        `10 times, 8 times, around the clock, back to back, barely helps, every 2 hours, every hour,
        every two hours, no ayuda, no better, no funciona, no hace efecto, no relief, not helping,
        not lasting, not working, only helps, only lasts, still wheezing`,
      ),
      requireNearby('asma, asthma, COPD, EPOC', 'never been this bad, out of control, worst'),
    ],
  },
  {
    name: 'Fluid in the lungs',
    anyOf: [
      `3 pillows, can't lay down, can't lay flat, can't lie back, can't lie down, can't lie flat,
      dormir sentado, extra pillows, no puedo acostarme, propped up, recliner, sleep in a chair,
      sleep sitting up, three pillows`,
    ],
    withAnyOf: [BREATHING, SWELLING, 'CHF, drowning, heart failure, winded'],
  },
  {
    name: 'Abnormal rhythm with poor circulation',
    anyOf: [
      ...PALPITATIONS,
      requireReading('heart rate, hr, pulse', [40, 49], [115, 129]),
      requireReading(BLOOD_PRESSURE, [86, 92]),
    ],
    withAnyOf: [
      DIZZINESS,
      SWEATING,
      WEAKNESS,
      'for hours, not slow, not stop, winded',
      'not settled',
    ],
  },
  {
    name: 'Dangerous pulse, breathing rate, blood pressure or oxygen',
    anyOf: [
      requireReading(
        'heart rate, heartbeat, heartrate, hr, latidos, pulse, pulso',
        [20, 39],
        [130, 300],
      ),
      requireReading(BLOOD_PRESSURE, [50, 85], [180, 300]),
      requireReading('bottom number, diastolic', [120, 200]),
      requireReading(
        'o2, oxígeno, oximeter, oxygen, pulse ox, sats, saturación, saturation, spo2',
        [50, 90],
      ),
      requireReading('heart is beating, heart is going', [20, 39], [130, 300]),
      requireNearby(BREATHING, listNumberedPhrases('# times a minute', [30, 90])),
      requireReading('a fib, afib', [130, 300]),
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
    withAnyOf: [
      PAIN,
      INFLAMED,
      `birth control, cirugía, clot, flight, long drive, operación, purple, surgery, than the other,
      tight, vuelo`,
    ],
  },
  {
    name: 'Calf pain with a risk of clots',
    anyOf: [requireNearby(CALF, PAIN)],
    withAnyOf: [SWELLING, INFLAMED, 'cirugía, clot, flight, surgery, vuelo'],
  },
  {
    name: 'Limb without circulation',
    anyOf: [
      requireNearby(
        'arm, foot, hand, leg, pie, pierna, toes',
        'cold, cool, fría, frío, helado, icy',
        'blue, discolored, gray, morado, mottled, no pulse, numb, pale, pálido, purple, white',
      ),
      requireNearby('dedo, foot, toe', 'gone black, looks black, negro, turning black'),
      requireNearby('fingers, foot, toes', 'turning blue, turning purple'),
      requireNearby('cast, yeso', 'apretado, blue, numb, too tight'),
    ],
  },
  {
    name: 'Airway swelling',
    anyOf: [
      requireNearby('airway, labio, lengua, lip, tongue', SWELLING),
      requireNearby(
        'garganta, throat',
        `cerrando, cierra, closed, closing, constricting, feels funny, feels strange, feels thick,
        getting smaller, narrowing, swelling shut, tight, tightening, tighter, tightness`,
      ),
      requireNearby('open my mouth, swallow, tragar', 'babea, drooling, muffled, saliva, spit'),
      requireNearby('epi pen, epinefrina, epinephrine, epipen', 'gave, puse, usé, used'),
      `barely open my mouth, barely swallow, can't swallow, food is stuck, garganta hinchada,
      hot potato, muffled voice, no puedo tragar, stuck in my throat, swelling in my throat,
      throat feels swollen, throat is so swollen, throat is swollen, throat swelling,
      tongue feels thick, tongue is thick`,
    ],
  },
  {
    name: 'Allergic reaction with a second symptom',
    anyOf: [
      `abeja, allergic reaction, allergy shot, avispa, bee sting, blotchy, broke out all over,
      cacahuate, camarones, cashew, having a reaction, hives, itching all over, itchy all over,
      itchy everywhere, peanut, rash all over, reacción alérgica, ronchas, shellfish, shrimp, stung,
      walnut, wasp sting, welts`,
    ],
    withAnyOf: [
      VOMITING,
      DIZZINESS,
      `coughing nonstop, hoarse, keeps coughing, throat feels, trouble swallowing, voice sounds,
      wheezing, wheezy`,
      requireNearby('cara, face', SWELLING),
      requireNearby('eyes, mouth, ojos', SWELLING),
      'clearing my throat, lump in my throat, throat is itchy',
    ],
  },
  {
    name: 'Wheeze after rescue treatment',
    anyOf: ['albuterol, inhalador, inhaler, neb, nebulizer'],
    withAnyOf: [
      `no me hace nada, not doing anything, not touching it, still struggling, still tight,
      still wheezing, wheezing is worse`,
    ],
  },
  {
    name: 'Worsening heart failure',
    anyOf: ['CHF, furosemide, heart failure, insuficiencia cardíaca, lasix'],
    withAnyOf: [
      requireNearby('gained, up', 'lbs, pounds', 'days, overnight, since, this week'),
      'drowning, gurgling, wheezing, winded',
    ],
  },
  {
    name: 'Spreading swelling of the face or neck',
    anyOf: [requireNearby('cara, cuello, face, jaw, neck', SWELLING)],
    withAnyOf: [
      requireNearby('swallow, tragar', DIFFICULTY),
      requireNearby(SWELLING, 'fast, quickly, rapidly, rápido'),
      'drooling, wheezing, wheezy',
    ],
  },
  {
    name: 'Food stuck in the esophagus',
    anyOf: [
      requireNearby(
        'bone, carne, chicken, espina, food, meat, steak',
        'atorado, atoró, lodged, stuck',
      ),
    ],
    withAnyOf: ['agua, drooling, garganta, saliva, spit, throat, water'],
  },
  {
    name: 'Wheeze that limits speech or has no treatment',
    anyOf: ['asthma attack, ataque de asma, wheezing, wheezy'],
    withAnyOf: [requireNearby('hablar, speak, talk', DIFFICULTY), 'inhaler is empty, no inhaler'],
  },
  {
    name: 'Leg swelling with a risk of clots',
    anyOf: [requireNearby('leg hurts, leg is painful, leg is sore', SWELLING)],
    withAnyOf: [POSTPARTUM, PREGNANCY, 'clot, flight'],
  },
];
