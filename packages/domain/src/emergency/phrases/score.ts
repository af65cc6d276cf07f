import { requireNearby, type Sign } from '../sign';
import {
  FEVER,
  GUT_BLEEDING,
  HEADACHE,
  HIGH_FEVER,
  JAUNDICE,
  LOW_URINE,
  PALLOR,
  PALPITATIONS,
  PROSTRATION,
} from './symptoms';
import {
  ABDOMEN,
  BLEEDING,
  BLOOD,
  BLOOD_THINNER,
  BREATHING,
  DIZZINESS,
  DROWSINESS,
  FALL,
  INFLAMED,
  NUMBNESS,
  PAIN,
  POSTPARTUM,
  PREGNANCY,
  SEVERE,
  SUDDEN,
  SWELLING,
  VISION_CHANGE,
  VOMITING,
  WEAKNESS,
  WORSENING,
  YOUNG_INFANT,
} from './vocabulary';

/** A message is flagged when the points of its signs add up to this score or more. */
export const SCORE_THRESHOLD = 7;

/** Common signs that suggest an emergency only in combination, and wording that counts against. */
export const SCORED_SIGNS: Sign[] = [
  {
    name: 'Onset within about a day',
    points: 2,
    anyOf: [
      `ahorita, all day, all evening, all morning, all night, amaneció, anoche, ayer,
      desde la mañana, horas, hour, hoy, last night, madrugada, minutes ago, overnight, right now,
      since breakfast, since dinner, since lunch, since midnight, since noon, this afternoon,
      this evening, this morning, today, tonight, woke up, yesterday`,
      SUDDEN,
    ],
  },
  {
    name: 'Strong wording',
    points: 2,
    anyOf: [
      SEVERE,
      `alarming, bad, never felt, never had, never seen, not normal for, scary,
      something is not right, something is wrong`,
    ],
  },
  {
    name: 'Worsening or unrelieved',
    points: 1,
    anyOf: [
      WORSENING,
      `getting bigger, keeps getting, more and more, more painful, no baja, no better, no relief,
      no se quita, not better, not come down, not go away, not helping, not settled, not stop,
      not touching, nothing helps, only helps`,
    ],
  },
  {
    name: 'Loss of function',
    points: 2,
    anyOf: [
      `apenas, barely, can't, hard to talk, hard to walk, no puedo, not move, not put weight,
      struggling, trouble walking`,
    ],
  },
  {
    name: 'Chest or heart',
    points: 3,
    anyOf: [
      'breast bone, breastbone, chest, corazón, heart, heartbeat, lungs, pecho, pulse',
      ...PALPITATIONS,
    ],
  },
  {
    name: 'Breathing',
    points: 4,
    anyOf: [
      BREATHING,
      `aire, croup, grunting, me agito, neumonía, panting, peak flow, pneumonia, RSV, silba,
      silbido, wheezing, wheezy, winded`,
    ],
  },
  {
    name: 'Altered alertness or behavior',
    points: 4,
    anyOf: [
      DROWSINESS,
      `agitated, confusion, mumbles, not answering, not responding, sin sentido, staring,
      stopped making sense, went black`,
    ],
  },
  {
    name: 'Nerves or speech',
    points: 3,
    anyOf: [
      NUMBNESS,
      WEAKNESS,
      `bumping into, clumsy, deaf, droop, dropping things, hormigueo, jerking, leaning,
      pins and needles, pupil, speech, stumbling, tingling, tingly, twitching, words`,
    ],
  },
  {
    name: 'Vision',
    points: 3,
    anyOf: [VISION_CHANGE, 'eyesight, sight, vision, vista'],
  },
  {
    name: 'Dizziness',
    points: 3,
    anyOf: [DIZZINESS],
  },
  {
    name: 'Bleeding',
    points: 3,
    anyOf: [
      BLEEDING,
      BLOOD,
      ...GUT_BLEEDING,
      'blood in my urine, peeing blood, unexplained bruises',
    ],
  },
  {
    name: 'Fever',
    points: 3,
    anyOf: FEVER,
  },
  {
    name: 'High fever',
    points: 1,
    anyOf: HIGH_FEVER,
  },
  {
    name: 'Vomiting',
    points: 3,
    anyOf: [VOMITING],
  },
  {
    name: 'Looking or feeling very ill',
    points: 3,
    anyOf: [
      PROSTRATION,
      PALLOR,
      `could fall over, drenched, feel awful, feel horrible, feel ill, feel lousy, feel sick,
      feel terrible, feel unwell, going to fall over, looks awful, looks sick, shaking, shaky,
      siento muy mal, so sick, sudando, sweating, sweaty, temblando, wiped out`,
    ],
  },
  {
    name: 'Abnormal color',
    points: 4,
    anyOf: [
      ...JAUNDICE,
      'bluish, dusky, gone dark, morado, purple, turned black, turned yellow',
      requireNearby('orina, pee, urine', 'brown, cola, pink, red, tea colored'),
    ],
  },
  {
    name: 'Low intake or output',
    points: 2,
    anyOf: [
      LOW_URINE,
      `barely drinking, barely eating, bone dry, mucha sed, no come, no interest in bottles,
      no quiere comer, not drink, not drinking, not eat, not eaten, not eating, not feeding,
      not nurse, not take a bottle, refusing bottles, refusing to eat, thirsty`,
    ],
  },
  {
    name: 'Injury or exposure',
    points: 3,
    anyOf: [
      FALL,
      `accident, accidentally, bleach, by mistake, crash, crushed, fumes, golpe, slammed, swallowed,
      tragó, wreck`,
    ],
  },
  {
    name: 'Pain',
    points: 1,
    anyOf: [PAIN, 'burning, discomfort, pressure, squeezing', ...HEADACHE],
  },
  {
    name: 'Abdomen or flank',
    points: 2,
    anyOf: [ABDOMEN, 'costado, flank, groin, kidney, left side, right side'],
  },
  {
    name: 'Swelling',
    points: 2,
    anyOf: [SWELLING],
  },
  {
    name: 'Inflamed skin',
    points: 1,
    anyOf: [INFLAMED, 'blisters, foul, hives, oozing, pus, rash, ronchas, smelly'],
  },
  {
    name: 'Nausea or diarrhea',
    points: 1,
    anyOf: ['diarrhea, nausea, sick to my stomach'],
  },
  {
    name: 'High-risk patient',
    points: 2,
    anyOf: [
      PREGNANCY,
      POSTPARTUM,
      YOUNG_INFANT,
      BLOOD_THINNER,
      `aneurysm, asthma, biopsy, bypass, cancer, cath, chemo, cirrhosis, cirugía, clot, colonoscopy,
      COPD, diabetes, diabetic, dialysis, discharged, epilepsy, heart attack, heart failure,
      hysterectomy, insulin, operación, operation, pacemaker, port, post op, procedure, replacement,
      stent, stroke, surgery, transplant`,
    ],
  },
  {
    name: 'Long-standing or familiar',
    points: -2,
    anyOf: [
      `always, as a child, as a teen, as usual, couple months, few months, few weeks, for months,
      for weeks, for years, gradually, hace años, hace meses, hace semanas, last month, last year,
      lately, months ago, occasional, occasionally, off and on, on and off, same as, several months,
      sometimes, weeks ago, years ago`,
    ],
  },
  {
    name: 'Mild',
    points: -3,
    anyOf: [
      `few seconds, leve, low fever, low grade, manageable, mild, mildly, minor, no rush,
      not urgent, poquito, slight, slightly, small`,
    ],
  },
  {
    name: 'Improving or otherwise well',
    points: -3,
    anyOf: [
      `better now, come bien, drinking fine, drinking well, easing, eating ok, eating well,
      feeding well, feel fine, feeling better, fine now, getting better, happy, improving, juega,
      keeping fluids down, mejorando, much better, otherwise feel, otherwise fine, playing,
      resolved`,
    ],
  },
  {
    name: 'Routine request or everyday cause',
    points: -3,
    anyOf: [
      `allergies, arthritis, computer, congested, congestion, desk, expected, flu shot, form, gripa,
      gums, hemorrhoid, menopause, mocos, note for, physical therapy, PT, referral, refill,
      resurtir, runny nose, shots, sinus, stuffy, vaccine, vacuna`,
    ],
  },
  {
    name: 'Onset within days',
    points: 1,
    anyOf: ['days, desde, días, now, since, started, this week'],
  },
];
