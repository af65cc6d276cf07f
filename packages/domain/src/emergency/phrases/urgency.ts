import { requireNearby, type Sign } from '../sign';
import { PAIN, SEVERE, SUDDEN } from './vocabulary';

/** These match anywhere, even negated or inside a longer word. Lowercase, no accents. */
export const UNCONDITIONAL_PHRASES = [
  'chest pain',
  'chestpain',
  'dolor de pecho',
  'suicid',
  'sucid',
];

const EMERGENCY_CARE = `ambulance, ambulancia, bring her to emergency, bring her to the ER,
  bring her to the hospital, come to the ER, drive to the ER, ER or urgent care, get to the ER,
  go in to emergency, go into the ER, go to A&E, go to emergency, go to the ED, go to the ER,
  go to the hospital, head to the ER, ir a emergencias, ir a urgencias, ir al hospital,
  llevarlo a emergencias, llevarlo a urgencias, llevarlo al hospital, llevo a urgencias,
  llevo al hospital, sala de emergencias, take her to emergency, take her to the ER,
  take her to the hospital, urgent care or ER`;

export const URGENCY_SIGNS: Sign[] = [
  {
    name: 'Asking about emergency care',
    anyOf: [
      `call 911, call 988, call 999, call an ambulance, considered an emergency,
      count as an emergency, emergency room or wait, ER or wait, ER worthy, es una emergencia,
      es una urgencia, having an emergency, is it an emergency, is that an emergency,
      is this an emergency, is this life threatening, llamar al 911, llamo al 911,
      medical emergency, need the ER, será una emergencia`,
      requireNearby(
        `debería, debo, enough, necesito, need, o espero, or, should, tengo que ir, thinking,
        warrant, whether, wondering, worth`,
        EMERGENCY_CARE,
      ),
      requireNearby('bad enough, require, serious enough, warrant', 'emergency, ER'),
    ],
  },
  {
    name: 'Suspecting a dangerous condition',
    anyOf: [
      requireNearby(
        `afraid, could it, could this, creo, feels like, having, is this a sign, maybe, might,
        parece, scared, será, think, worried`,
        `anaphylaxis, aneurysm, apendicitis, appendicitis, appendix, ataque al corazón, blood clot,
        bowel obstruction, derrame, DKA, DVT, ectopic, embolia, embolism, heart attack, infarto,
        internal bleeding, meningitis, miscarrying, preeclampsia, sepsis, septic, stroke, torsion,
        trombosis`,
      ),
      'I am dying, I am going to die, me estoy muriendo, me muero',
    ],
  },
  {
    name: 'Unbearable pain',
    anyOf: [
      requireNearby(
        PAIN,
        `10 out of 10, 10/10, 9 out of 10, 9/10, agonizing, can't bear, can't take it, excruciating,
        insoportable, intolerable, like tearing, no aguanto, ripping, screaming, tearing sensation,
        unbearable, worst of my life, worst pain, writhing`,
      ),
      requireNearby(PAIN, SUDDEN, SEVERE),
      requireNearby(PAIN, 'falciforme, sickle cell'),
    ],
  },
];
