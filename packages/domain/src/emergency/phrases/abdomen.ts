import { requireNearby, type Sign } from '../sign';
import { FEVER, GUT_BLEEDING, JAUNDICE, PALLOR, PROSTRATION } from './symptoms';
import {
  ABDOMEN,
  BLEEDING,
  BLOOD,
  DIZZINESS,
  DROWSINESS,
  PAIN,
  SEVERE,
  STOOL,
  SUDDEN,
  SWELLING,
  VOMITING,
  WEAKNESS,
} from './vocabulary';

const TESTICLE = `escroto, left ball, left nut, right ball, right nut, scrotum, testicle,
  testicular, testículo, testis`;
const FLUIDS = `agua, anything, fluids, food, líquidos, liquids, nada, nothing, sips, steroids,
  water`;

export const ABDOMEN_SIGNS: Sign[] = [
  {
    name: 'Bleeding from the gut or bladder',
    anyOf: [
      requireNearby(STOOL, 'black, jelly, maroon, negro, tar, tarry'),
      requireNearby(
        VOMITING,
        `${BLOOD}, black, blood in it, bright red, coffee grinds, coffee grounds, como café,
        dark red, like blood, negro, red in it`,
      ),
      requireNearby(
        `bottom, bowl, diarrhea, obrando, orina, orinando, pee, peeing, poop, rectal, recto, rectum,
        stool, toilet, urine`,
        `clots, coágulos, dark blood, dark red, dark reddish, filled with blood, full of blood,
        just blood, lot of blood, mucha sangre, only blood, pura sangre, pure blood, turned red`,
      ),
      `bleeding from my rectum, blood in my vomit, bloody diarrhea, coffee grinds, coffee grounds,
      diarrea con sangre, pooping blood, vomiting blood`,
    ],
  },
  {
    name: 'Blood loss with poor circulation',
    anyOf: [BLEEDING, 'heavy period, period is so heavy, red blood', ...GUT_BLEEDING],
    withAnyOf: [DIZZINESS, WEAKNESS, 'pale, pálido'],
  },
  {
    name: 'Severe or localized abdominal pain',
    anyOf: [
      requireNearby(ABDOMEN, PAIN, SEVERE),
      requireNearby(ABDOMEN, PAIN, SUDDEN),
      requireNearby(
        ABDOMEN,
        `can't touch, distended, dura, hard and swollen, hard as a rock, like a board, like a drum,
        rigid, rock hard, swollen and hard`,
      ),
    ],
  },
  {
    name: 'Abdominal pain with a warning sign',
    anyOf: [
      requireNearby(ABDOMEN, PAIN),
      requireNearby('left side, right ribs, right side, under my ribs', PAIN),
    ],
    withAnyOf: [
      ...FEVER,
      requireNearby(PAIN, SEVERE),
      `abajo a la derecha, barely walk, can't pass gas, can't stand up, can't walk, doubled over,
      hurts to walk, jaundice, keep throwing up, keep vomiting, lado derecho, lower right,
      not passed gas, radiating to my back, right lower, through to my back, va a la espalda,
      yellow`,
      ...JAUNDICE,
      ...GUT_BLEEDING,
      PALLOR,
      requireNearby(
        PAIN,
        'empeorando, getting worse, keeps building, worsening',
        'all day, all night, horas, hours, overnight, today',
      ),
      'every bump, hurts to move, into my back, low on the right',
    ],
  },
  {
    name: 'Vomiting with obstruction, a stone or a high-risk condition',
    anyOf: [VOMITING],
    withAnyOf: [
      "can't pass gas, flank, kidney stone, no bowel movement, not passed gas, to my groin",
      requireNearby(PAIN, SEVERE),
      `Addisons, adrenal insufficiency, belly is hard, distended, gastric bypass, hernia,
      not had a BM, not had a bowel movement, not pooped, ostomy, shunt, stoma, stomach is hard`,
      requireNearby(PAIN, SUDDEN),
      requireNearby(VOMITING, 'green, verde'),
      requireNearby(ABDOMEN, SWELLING),
    ],
  },
  {
    name: 'Dehydration or urinary retention',
    anyOf: [
      requireNearby(
        `barely keep, can't hold, can't keep, no puedo retener, no retiene, no tolera, not keep,
        not stay`,
        FLUIDS,
      ),
      requireNearby(
        VOMITING,
        `10 times, 15 times, 20 times, 6 times, 7 times, 8 times, all day, all night, can't stop,
        constantly, dozen times, eight times, every hour, everything, no para, non stop, nonstop,
        not stop, not stopped, over and over, seven times, sin parar, six times, ten times,
        toda la noche, todo`,
      ),
      `barely peed, barely peeing, barely urinating, can't empty my bladder,
      can't keep my meds down, can't keep my pills down, can't pass urine, can't pee, can't urinate,
      no ha orinado, no he orinado, no he podido hacer pipí, no he podido orinar, no orina,
      no puedo hacer pipí, no puedo orinar, no urine, not making urine, not passed urine, not peed,
      not peeing, not urinated, nothing stays down, stopped peeing`,
      requireNearby(
        'catheter, foley, nephrostomy, ostomy, sonda, stoma',
        `blocked, clogged, no output, not draining, not put out, nothing, stopped draining, tapada`,
      ),
      requireNearby('bladder, vejiga', 'burst, explode, reventar, so full'),
      requireNearby(
        'orinar, pee, peeing, urinate, urinating',
        'just drops, no sale nada, nothing comes out, only dribbles, only drops',
      ),
    ],
  },
  {
    name: 'Testicular torsion or priapism',
    anyOf: [
      requireNearby(TESTICLE, PAIN),
      requireNearby(TESTICLE, SWELLING),
      requireNearby('erección, erection', 'horas, hours, not go down'),
    ],
  },
  {
    name: 'Trapped hernia',
    anyOf: [
      requireNearby(
        'bulge, hernia, lump in my groin',
        "can't push, hard, no se mete, not go back, purple, stuck",
      ),
      requireNearby('hernia', PAIN, SEVERE),
    ],
  },
  {
    name: 'Liver failure or blocked bile duct',
    anyOf: [...JAUNDICE, 'ascites, cirrhosis, cirrosis'],
    withAnyOf: [...FEVER, DROWSINESS, requireNearby(ABDOMEN, SWELLING)],
  },
  {
    name: 'Vomiting with poor circulation',
    points: 1,
    anyOf: [VOMITING],
    withAnyOf: [DIZZINESS, PROSTRATION],
  },
];
