import { requireNearby, type Sign } from '../sign';
import {
  ABDOMEN,
  BLEEDING,
  DIZZINESS,
  FEVER,
  PAIN,
  SEVERE,
  SUDDEN,
  SWELLING,
  VOMITING,
  WEAKNESS,
} from './vocabulary';

const STOOL = 'stool, poop, poo, bowel movement, BM, diarrhea, heces, popó, caca, evacuaciones';
const TESTICLE = 'testicle, testicular, scrotum, testículo, escroto';
const FLUIDS = 'anything, nothing, water, fluids, liquids, sips, nada, agua, líquidos';

export const ABDOMEN_SIGNS: Sign[] = [
  {
    name: 'Bleeding from the gut or bladder',
    anyOf: [
      requireNearby(STOOL, 'black, tarry, tar, maroon, jelly, negro'),
      requireNearby(
        VOMITING,
        'up blood, red blood, with blood, like blood, bloody, coffee grounds, sangre',
      ),
      requireNearby(
        'toilet, rectum, rectal, stool, urine',
        'lot of blood, full of blood, filled with blood, clots',
      ),
      'vomiting blood, blood in my vomit, like coffee grounds',
    ],
  },
  {
    name: 'Blood loss with poor circulation',
    anyOf: [BLEEDING, 'red blood, blood in my stool, heavy period'],
    withAnyOf: [DIZZINESS, WEAKNESS, 'pale, pálido'],
  },
  {
    name: 'Severe or localized abdominal pain',
    anyOf: [
      requireNearby(ABDOMEN, PAIN, SEVERE),
      requireNearby(ABDOMEN, PAIN, SUDDEN),
      requireNearby(
        ABDOMEN,
        'rigid, rock hard, hard and swollen, swollen and hard, distended, dura',
      ),
    ],
  },
  {
    name: 'Abdominal pain with a warning sign',
    anyOf: [
      requireNearby(ABDOMEN, PAIN),
      requireNearby('right side, left side, right ribs, under my ribs', PAIN),
    ],
    withAnyOf: [
      ...FEVER,
      requireNearby(PAIN, SEVERE),
      `lower right, right lower, can't stand up, can't walk, barely walk, hurts to walk, doubled over,
      through to my back, radiating to my back, can't pass gas, not passed gas, keep vomiting,
      keep throwing up, yellow, jaundice, abajo a la derecha, lado derecho`,
    ],
  },
  {
    name: 'Bowel obstruction or kidney stone',
    anyOf: [VOMITING],
    withAnyOf: [
      "can't pass gas, not passed gas, no bowel movement, flank, kidney stone, to my groin",
      requireNearby(PAIN, SEVERE),
    ],
  },
  {
    name: 'Dehydration or urinary retention',
    anyOf: [
      requireNearby(
        "can't keep, not keep, not kept, can't hold, barely keep, not stay, no retiene, no puedo retener, no tolera",
        FLUIDS,
      ),
      requireNearby(
        VOMITING,
        "nonstop, non stop, can't stop, not stop, not stopped, everything, every hour, all day, all night, no para, sin parar, todo",
      ),
      `nothing stays down, can't pee, can't urinate, can't pass urine, not peed, not peeing,
      not urinated, barely peed, barely peeing, barely urinating, no urine, no puedo orinar,
      no ha orinado, no he orinado, no orina`,
    ],
  },
  {
    name: 'Testicular torsion or priapism',
    anyOf: [
      requireNearby(TESTICLE, PAIN),
      requireNearby(TESTICLE, SWELLING),
      requireNearby('erection, erección', 'hours, not go down, horas'),
    ],
  },
];
