import { requireNearby, requireReading } from '../sign';

export const PAIN = `pain, painful, hurt, ache, aching, achy, sore, tender, cramp, throbbing,
  stabbing, killing me, dolor, duele, duelen, adolorido, cólico, punzada`;
export const SEVERE = `severe, severely, worst, excruciating, unbearable, intense, extreme,
  extremely, terrible, horrible, awful, agony, agonizing, so bad, this bad, so much, doubled over,
  screaming, 8/10, 9/10, 10/10, 8 out of 10, 9 out of 10, 10 out of 10, fuerte, fuertísimo,
  insoportable, no aguanto, peor`;
export const SUDDEN = `sudden, suddenly, out of nowhere, out of the blue, abruptly, de repente,
  repentino`;
export const RECENT = `today, tonight, this morning, this afternoon, this evening, last night,
  yesterday, earlier, just, minutes ago, hour ago, hoy, anoche, ayer, esta mañana, acaba de`;
export const DIFFICULTY = `can't, barely, trouble, difficult, difficulty, hard, harder, struggling,
  no puedo, cuesta, dificultad, difícil, apenas`;
export const SWELLING = `swollen, swelling, puffy, puffed, hinchado, hinchazón, hinchando, hinchó,
  inflamado`;
export const INFLAMED = 'hot, warm, red, redness, caliente, rojo, roja, enrojecido';
export const NUMBNESS = `numb, numbness, can't feel, no feeling, lost feeling, loss of feeling,
  loss of sensation, entumecido, adormecido, dormido, durmió, no siento`;
export const WEAKNESS = `weak, weaker, weakness, no strength, giving out, gave out, buckling, débil,
  debilidad, sin fuerza, no tengo fuerza`;
export const BLEEDING = 'bleed, bled, bloody, clots, sangre, sangrado, sangrando, sangrar';
export const VOMITING = 'vomit, throw up, puke, puking, puked';
export const DIZZINESS = `dizzy, dizziness, lightheaded, light headed, lightheadedness, woozy,
  vertigo, mareo, mareado`;
export const DROWSINESS = `drowsy, sleepy, groggy, confused, not making sense, somnoliento,
  mucho sueño, confundido`;
export const ABDOMEN = `stomach, stomachache, belly, abdomen, abdominal, tummy, pelvic, pelvis,
  estómago, barriga, panza, vientre`;
export const BLOOD_THINNER = `blood thinner, anticoagulant, warfarin, coumadin, eliquis, apixaban,
  xarelto, rivaroxaban, pradaxa, plavix, clopidogrel, lovenox`;
export const BLOOD_PRESSURE = 'pressure, bp, systolic, top number, presión';

export const HEADACHE = [
  'headache, migraine, migraña, jaqueca',
  requireNearby('head, cabeza', PAIN),
];
export const FEVER = [
  'fever, feverish, febrile, chills, shivering, rigors, burning up, fiebre, calentura, escalofríos',
  requireReading('temp, temperature, thermometer', [100.4, 110], [38, 43]),
];
export const STIFF_NECK = requireNearby(
  'neck, cuello, nuca',
  "stiff, stiffness, rigid, can't bend, tieso, rigidez",
);
export const VISION_CHANGE = `blurry, blurred, vision change, change in vision, seeing spots,
  see spots, spots in my vision, seeing stars, sparkles, borroso, lucecitas, veo luces`;
