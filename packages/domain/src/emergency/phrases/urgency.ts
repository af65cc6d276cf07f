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

const EMERGENCY_CARE = `go to the ER, go to the ED, go to emergency, go to the hospital, go to A&E,
  go into the ER, head to the ER, come to the ER, take her to the ER, take her to emergency,
  take her to the hospital, bring her to the ER, bring her to emergency, ambulance, ir a urgencias,
  ir a emergencias, ir al hospital, sala de emergencias, llevo a urgencias, llevo al hospital,
  llevarlo a urgencias, llevarlo a emergencias, llevarlo al hospital, ambulancia`;

export const URGENCY_SIGNS: Sign[] = [
  {
    name: 'Asking about emergency care',
    anyOf: [
      `is this an emergency, is it an emergency, is that an emergency, considered an emergency,
      count as an emergency, medical emergency, having an emergency, ER worthy, need the ER,
      ER or wait, emergency room or wait, call 911, call 988, call 999, call an ambulance,
      es una emergencia, es una urgencia, será una emergencia, llamar al 911, llamo al 911`,
      requireNearby(
        `should, need, whether, or, worth, enough, warrant, wondering, thinking, debo, debería,
      necesito, tengo que ir, o espero`,
        EMERGENCY_CARE,
      ),
      requireNearby('warrant, require, bad enough, serious enough', 'ER, emergency'),
    ],
  },
  {
    name: 'Suspecting a dangerous condition',
    anyOf: [
      requireNearby(
        `think, might, maybe, having, could this, could it, is this a sign, worried, afraid, scared,
      feels like, creo, será, parece`,
        `heart attack, stroke, blood clot, DVT, embolism, sepsis,
      appendicitis, appendix, meningitis, ectopic, anaphylaxis, DKA, infarto, ataque al corazón,
      derrame, apendicitis, trombosis`,
      ),
      'I am dying, I am going to die, me estoy muriendo, me muero',
    ],
  },
  {
    name: 'Unbearable pain',
    anyOf: [
      requireNearby(
        PAIN,
        `excruciating, unbearable, worst of my life, worst pain, 10/10, 9/10, 10 out of 10,
      9 out of 10, tearing, ripping, insoportable`,
      ),
      requireNearby(PAIN, SUDDEN, SEVERE),
      requireNearby(PAIN, 'sickle cell, falciforme'),
    ],
  },
];
