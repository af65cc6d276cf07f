import { combinePhrases } from '../sign';

/** Dropped from messages and phrases, so "pain in my chest" equals "pain chest". No accents. */
export const FILLER_WORDS = `a, an, the, my, his, her, him, their, our, your, me, of, in, on, to,
  at, am, is, are, was, were, be, been, being, has, have, had, do, does, did, will, very, really,
  quite, pretty, bit, little, kind, kinda, some, any, also, even, el, la, los, las, un, una, de,
  del, en, al, mi, mis, su, sus, se, le, lo, ha, esta, estan, estoy, estado, tengo, tiene, tenido,
  muy, poco, super, sort, somewhat, ya, algo, estaba, realy, rly, verry, actually, completely,
  totally, honestly, literally, properly, unos, unas, nos`;

/** Contractions, pronouns and common misspellings, by the word that replaces them. No accents. */
export const WORD_VARIANTS = {
  not: `dont, doesnt, didnt, isnt, arent, wasnt, hasnt, havent, wont, wouldnt, havnt, dosent,
  doesent, didint, aint`,
  cant: 'cannot, couldnt, unable',
  i: 'im, ive, he, hes, she, shes, we, weve, they',
  it: 'its',
  myself: 'himself, herself, themselves, themself',
  someone: 'somebody',
  feel: 'felt',
  lot: 'alot',
  ok: 'okay',
  lightheaded: 'lightheded, liteheaded',
  get: 'got, gets, getting, gotten',
  go: 'going, goes',
  take: 'taking',
  throw: 'threw, thrown',
  barely: 'hardly',
  puedo: 'puede, pueden, podemos, podia, pude, pudo, podido',
  keep: 'kept',
  lost: 'lose, losing',
  hurt: 'hurtin, herts',
  night: 'nite',
  sleepy: 'sleepier',
  week: 'wk, wks',
  hour: 'hrs',
  minute: 'min, mins',
  pain: 'pian, pians, paine, payn',
  chest: 'cheast, chets, chst',
  heart: 'hart, haert',
  tight: 'tite, tigth',
  pressure: 'presure, preasure, pressue',
  severe: 'sever, servere, sevear',
  excruciating: 'excrutiating, excrusiating',
  headache: 'headach, hedache, headake, headace',
  dizzy: 'dizy, dizzie, dissy, diziness, dizzyness',
  numb: 'num, numbess, numness',
  blood: 'blod, bood',
  bleed: 'bleding, bleading',
  fever: 'feaver, fevor, fver',
  nausea: 'nauseous, nauseated, nausous, nauseus, nausia, queasy',
  tongue: 'tounge, tonge, toungue',
  throat: 'throught, thoat, troat',
  cough: 'caugh, caughing, coughin',
  faint: 'feinted, fanted',
  unconscious: 'unconcious, unconsious',
  cabeza: 'cabesa',
  hinchado: 'inchado, inchada, inchados, inchadas',
  breath: 'breth, breathng, brething, breating, breething, breeth, breathin, braeth',
  vomit: 'vomitting, vomitted, vomitando, vomitado, vomitar, vommit, vommiting, vomitos',
  stomach: 'stomache, stomack, stomch',
  swollen: 'swolen, swoolen, swollan',
  seizure: 'siezure, seizer, seisure',
  pregnant: 'pregnet, pregant, pregnent, preg',
  // Keeps "confusing" from sharing a stem with "confused".
  unclear: 'confusing',
  // Keeps "tinge" from sharing a stem with "tingly".
  tint: 'tinge, tinged',
  diarrhea: 'diarrhoea, diarhea, diarrea',
};

/** What follows these is absent, past or hypothetical. */
export const NEGATIONS = `no, not, without, denies, deny, family history, prevent, watch for,
  if I get, if I ever, if I develop, can cause, sin, ni, antecedentes, warning signs of, in case of,
  risk of, what are the signs of, would never`;

/** These start like a negation, but what follows is present. */
export const PSEUDO_NEGATIONS = `not sure, not know, no idea, not only, not stop, not stopped,
  not stopping, not go, not get, not better, no better, no relief, not help, not improving,
  not working, not feel well, not feel good, not feel right, not eating, not drinking, not sleeping,
  not keep, not want, no reason, no matter, without warning, no puedo, no para, no deja, no mejora,
  no se quita, no baja, no aguanto, no come, no quiere, sin parar, sin poder, sin que,
  without getting, without stopping, without feeling, not normal, not like, not think, not remember,
  ni caminar, ni hablar, ni mover, ni respirar, ni tragar`;

export const CLAUSE_STARTERS = `and, but, however, though, although, except, just, only, because,
  since, so, now, yet, until, when, if, I, it, not, can't, y, pero, aunque, solo, porque, ahora,
  desde, si`;

export const LIST_CONJUNCTIONS = ['or', 'nor', 'o', 'ni'];

const NORMAL_FINDINGS = combinePhrases(
  'breathing, heart, lungs, oxygen, pulse, respira, speech, swallow, vision',
  'bien, clear, comfortably, fine, good, normal, ok, stable, steady',
);
const RESOLVED_SYMPTOMS = combinePhrases(
  'bleeding, diarrhea, dizziness, fever, nausea, swelling, vomiting',
  'better, broke, ended, gone away, gone now, resolved, stopped, went away',
);
const PAST_EVENTS = combinePhrases(
  'fainted, fainted once, fell, overdose, passed out, seizure',
  'as a child, as a kid, as a teen, last year, years ago',
);

/** Harmless uses of words that signs rely on. */
export const ROUTINE_PHRASES = `confused about, confused by, confused as, confused with,
  confused why, confused whether, confusion about, confusion with, sorry for the confusion,
  faint line, faint positive, faint rash, blood work, blood test, blood draw, blood drawn,
  blood count, blood type, blood results, stool test, stool kit, stool sample, stool softener,
  urine test, urine sample, occult blood, chest x ray, chest xray, chest ct, chest cold, hot flash,
  head cold, heads up, head lice, fell asleep, fall asleep, this fall, last fall, next fall,
  poison ivy, poison oak, food poisoning, hay fever, call back, get back, came back, come back,
  hear back, right now, right away, get pregnant, become pregnant, seizure medication,
  seizure medicine, seizure meds, seizure action plan, seizure free, cold sore, weight loss,
  hair loss, not breathe through my nose, can't breathe through my nose,
  trouble breathing through my nose, análisis de sangre, examen de sangre, prueba de sangre,
  side effect, heating pad, never used, can't swallow pills, glucose test, pressure medication,
  pressure medicine, pressure meds, pressure pill, go to the hospital lab, confundido con,
  confundido sobre, quedar embarazada, bad breath, breath test, breathing exercises, breathing test,
  falling out, fell behind, fell out of the habit, chest congestion, chest muscles, pelvic floor,
  pelvic exam, pelvic ultrasound, weak stream, stream is weak, sinus pressure, tennis elbow,
  can't thank, can't wait, can't see my results, can't see the results, thank you so much,
  thanks so much, so much better, hard stool, hemoglobin A1c, hgb A1c, levothyroxine sodium,
  night sweats, breathe through my nose, breathe out of my nose, duelen los pechos, gums bleed,
  heart disease runs, heart healthy, cayó mal, heart doctor, medicina del corazón, can't make it,
  can't come, can't fill it, can't afford, can't log, can't sleep, can't focus, no puedo ir,
  no puedo conseguir, no puedo dormir, now and then, kidney numbers, kidney function,
  ${NORMAL_FINDINGS}, ${RESOLVED_SYMPTOMS}, ${PAST_EVENTS}, empty stomach, rash on my chest,
  pink eye, blue cross, choking hazard, family emergency, emergency contact, heart monitor,
  breath smells, gets confused about, yellow fever`;

/** A number after one of these no longer belongs to an earlier measurement. */
export const MEASUREMENT_WORDS = `pulse, heart, hr, pressure, bp, sugar, glucose, oxygen, temp,
  temperature, weight, weigh, cholesterol, triglycerides, bottom, diastolic, age, presión, azúcar,
  oxígeno, peso, potassium, sodium, hemoglobin, creatinine, calcium`;

/** A number before one of these is a dose, a count, a duration or a date. */
export const UNRELATED_UNITS = `mcg, mg, ml, units, pills, tablets, strips, count, points, times,
  lbs, pounds, kg, min, minutes, hours, days, weeks, months, years, dollars, unidades, horas, días,
  semanas, años, st, nd, rd, th`;
