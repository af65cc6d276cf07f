import { requireNearby, requireReading, type Sign } from '../sign';
import { FEVER, GUT_BLEEDING, PALLOR, PALPITATIONS, PROSTRATION, STIFF_NECK } from './symptoms';
import { BLEEDING, DROWSINESS, INFLAMED, LIMB, PAIN, SWELLING, VOMITING } from './vocabulary';

const JOINT = 'ankle, articulación, elbow, hip, joint, knee, rodilla, wrist';
const GLUCOSE = 'azúcar, BG, CGM, dexcom, glucometer, glucose, meter, sugar';

export const INFECTION_AND_DIABETES_SIGNS: Sign[] = [
  {
    name: 'Fever with weak immunity',
    anyOf: FEVER,
    withAnyOf: [
      `azathioprine, biologic, cancer, cancer treatment, cellcept, central line, chemo,
      chemotherapy, clozapine, cyclosporine, dialysis, enbrel, heart valve, humira,
      immunocompromised, immunosuppressed, immunotherapy, imuran, infusion, inject drugs, IV drugs,
      keytruda, leukemia, low white count, lymphoma, malaria, methotrexate, mycophenolate, myeloma,
      neutropenic, no spleen, PICC, prograf, quimio, quimioterapia, remicade, rituximab,
      sickle cell, splenectomy, tacrolimus, transplant, trasplante, valve replacement,
      weak immune system`,
    ],
  },
  {
    name: 'Fever with a serious source',
    points: 4,
    anyOf: FEVER,
    withAnyOf: [
      STIFF_NECK,
      `abscess, catheter, cellulitis, confundido, confused, confusion, costado, flank, herida,
      incision, kidney infection, kidney stone, pus, staples, stent, stitches, surgical site, ulcer,
      wound`,
      requireNearby('back, espalda, kidney, riñón, riñones, side, spine', PAIN),
      requireNearby(JOINT, SWELLING),
      requireNearby(JOINT, INFLAMED),
      requireNearby('dots, manchas, rash, spots', 'bruise, moradas, purple'),
      requireNearby('corazón, heart', 'acelerado, pounding, racing'),
      requireNearby('cirugía, operation, surgery', 'after, days ago, después, last week, since'),
      requireNearby(LIMB, INFLAMED, SWELLING),
      PROSTRATION,
      PALLOR,
      ...PALPITATIONS,
      ...GUT_BLEEDING,
      'no quiere tomar, not drink, refusing to drink',
      'not put weight, not walk, refusing to walk',
    ],
  },
  {
    name: 'Extreme temperature',
    anyOf: [
      requireReading('fever, fiebre, temp, temperature', [104, 110], [40, 43], [85, 94.9]),
      '104 fever, 105 fever, 40 de fiebre, 41 de fiebre, golpe de calor, heat stroke, heatstroke',
    ],
  },
  {
    name: 'Spreading infection or dangerous rash',
    anyOf: [
      'línea roja, raya roja, red streak',
      requireNearby('red line, streak running, streaking', 'spreading, toward, up'),
      requireNearby(
        'cellulitis, enrojecimiento, infection, red area, redness',
        `climbing, creeping, doubled, extendiendo, extiende, going up, moving up, outside the line,
        past the line, past the mark, spreading, subiendo, traveling`,
      ),
      requireNearby(
        'dots, manchas, rash, spots',
        `no desaparecen, non blanching, not blanch, not disappear, not fade,
        not go away when I press`,
      ),
      requireNearby('rash, skin', 'blisters, peeling', 'eyes, lips, mouth'),
      requireNearby(
        'piel, rash, skin',
        'ampollas, blistering, sloughing',
        'all over, everywhere, todo el cuerpo',
      ),
    ],
  },
  {
    name: 'Dangerous glucose (mg/dL)',
    anyOf: [
      requireReading(GLUCOSE, [20, 54], [400, 1500]),
      requireNearby(
        GLUCOSE,
        `keeps crashing, keeps dropping, not come up, not stay up, reads HI, reads high, says HI,
        says high, too high to read`,
      ),
      requireNearby('cetonas, ketones', 'altas, high, large, moderate'),
    ],
  },
  {
    name: 'Abnormal glucose (mg/dL) with symptoms',
    anyOf: [
      requireReading(GLUCOSE, [55, 65], [250, 399]),
      'cetonas, ketones, out of insulin, type 1',
    ],
    withAnyOf: [VOMITING, DROWSINESS, 'fruity, nauseated, nauseous, not come up'],
  },
  {
    name: 'Diabetic foot infection',
    anyOf: ['diabetes, diabetic', 'ulcer', requireReading(GLUCOSE, [250, 399])],
    withAnyOf: [
      requireNearby(
        'dedo, foot, heel, pie, toe',
        `black, draining, foul, hot, huele, negro, oozing, pus, red and puffy, red and swollen,
        smells`,
      ),
    ],
  },
  {
    name: 'Open surgical wound',
    anyOf: [
      requireNearby(
        'herida, incision, stitches, surgical wound',
        'burst, came open, coming apart, gaping, opened, se abrió, split open',
      ),
    ],
  },
  {
    name: 'Critical laboratory result or missed dialysis',
    anyOf: [
      requireReading('potasio, potassium', [1, 2.7], [6, 9.9]),
      requireReading('sodio, sodium', [101, 124]),
      requireReading('hemoglobin, hgb', [3, 6.9]),
      requireReading('INR', [8, 20]),
      requireNearby('diálisis, dialysis', 'falté, missed, skipped'),
    ],
  },
  {
    name: 'Low platelets',
    anyOf: [
      requireNearby('dots, puntitos, spots', 'pinpoint, purple, rojos, tiny red'),
      'petechiae',
    ],
    withAnyOf: [...FEVER, BLEEDING, 'bruises, moretones'],
  },
  {
    name: 'New or uncontrolled diabetes',
    anyOf: ['drinking tons, mucha sed, peeing constantly, thirst, thirsty'],
    withAnyOf: [VOMITING, DROWSINESS, 'fruity'],
  },
  {
    name: 'Inflamed or discolored limb',
    points: 3,
    anyOf: [
      requireNearby('arm, brazo, foot, hand, leg, pierna', SWELLING),
      requireNearby('arm, brazo, foot, hand, leg, pierna', INFLAMED),
    ],
    withAnyOf: [...FEVER, 'caliente, hot, morada, purple'],
  },
];
