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
} from './symptoms';
import {
  ABDOMEN,
  ABNORMAL,
  BLEEDING,
  BLOOD,
  BLOOD_THINNER,
  BREATHING,
  DIFFICULTY,
  DIZZINESS,
  DROWSINESS,
  FALL,
  INFLAMED,
  LIMB,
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
    points: 1,
    anyOf: [
      `ahorita, all afternoon, all day, all evening, all morning, all night, amaneció, anoche, ayer,
      desde la mañana, hace rato, horas, hour, hoy, just now, just started, last night, madrugada,
      minutes, minutos, overnight, right now, since breakfast, since dinner, since I got up,
      since lunch, since midnight, since noon, since supper, this afternoon, this evening,
      this morning, toda la noche, today, todo el día, tonight, was fine until, woke up, yesterday`,
      SUDDEN,
    ],
  },
  {
    name: 'Strong wording',
    points: 2,
    anyOf: [
      SEVERE,
      `911, alarming, asustado, bad, brand new, doom, duele mucho, emergency, enormous,
      extremely weak, frightening, massive, moaning, never felt, never had, never happened,
      never seen, not normal for, nunca, please help, scared, scary, so weak, sobbing,
      something is not right, something is off, something is wrong, terrified, this is different,
      this is new, too weak, uncontrollably, urgente`,
    ],
  },
  {
    name: 'Asking whether it can wait',
    points: 2,
    anyOf: [
      `can it wait, can this wait, is this dangerous, is this serious, ok to wait, puede esperar,
      safe to wait, seen right away, seen today, sleep it off, wait until Monday,
      wait until morning`,
    ],
  },
  {
    name: 'Worsening or unrelieved',
    points: 2,
    anyOf: [
      WORSENING,
      `around the clock, bigger and bigger, constant, downhill, getting bigger, getting more,
      growing, happened again, keeps dropping, keeps getting, more and more, more painful, no baja,
      no better, no para, no relief, no se quita, nonstop, not better, not come down, not go away,
      not helping, not let up, not settled, not stop, not touching, not working, nothing helps,
      only helps, over and over, peor, quickly, rapidly, sigue igual, stronger`,
    ],
  },
  {
    name: 'Loss of function',
    points: 4,
    anyOf: [
      'not move, not put weight, not stand, not talk, not walk',
      requireNearby(
        DIFFICULTY,
        `agarrar, answer, awake, caminar, despertar, despertarlo, get up, hablar, hold my head,
        levantar, lie back, move, mover, parar, pararse, remember, see anything, sit up, speak,
        stand, stay up, straighten up, swallow, talk, tragar, wake, walk`,
      ),
    ],
  },
  {
    name: 'Inability',
    points: 2,
    anyOf: ["apenas, barely, can't, no puedo, struggling"],
  },
  {
    name: 'Chest or heart',
    points: 4,
    anyOf: [
      `angina, between the shoulders, breast bone, breastbone, chest, corazón, heart, heartbeat,
      lungs, nitro, opresión, pecho, shoulder blades, under my left breast`,
    ],
  },
  {
    name: 'A vital function that feels wrong',
    points: 4,
    anyOf: [
      requireNearby(
        `breathing, cara, chest, color, corazón, face, garganta, head, heart, mouth, pecho, smile,
        talking, throat, tongue, vision, voice`,
        ABNORMAL,
      ),
    ],
  },
  {
    name: 'Palpitations',
    points: 2,
    anyOf: PALPITATIONS,
  },
  {
    name: 'Breathing',
    points: 4,
    anyOf: [
      BREATHING,
      `ahoga, aire, airway, barky, croup, gagged, grunting, gurgling, gurgly, me agito, neumonía,
      panting, peak flow, pneumonia, puffing, RSV, silba, silbido, underwater, wheezing, wheezy,
      whistle, winded`,
    ],
  },
  {
    name: 'Altered alertness or behavior',
    points: 4,
    anyOf: [
      DROWSINESS,
      `agitated, aturdido, babbling, combative, confusion, desvariando, disparates, eyes half open,
      flojito, glassy, just laying there, just lying there, keep my eyes open, keeps asking,
      making noises, mumbles, mumbling, no habla, not remember, not responding, rambling,
      sin sentido, slow and quiet, slumped, staring, stopped making sense, stunned, vacant,
      went black`,
    ],
  },
  {
    name: 'Nerves or speech',
    points: 4,
    anyOf: [
      NUMBNESS,
      WEAKNESS,
      `arrastrando, bumping into, caído, chueco, clumsy, crooked, curled, deaf, dragging, drags,
      drooling, droop, dropping things, hormigueo, jerking, leaning, limp, lopsided,
      pins and needles, pupil, sagging, speech, stumbling, tieso, tingling, tingly, twitching,
      veering, went stiff, words`,
    ],
  },
  {
    name: 'Vision',
    points: 4,
    anyOf: [
      VISION_CHANGE,
      `blind, can't read, dark area, eyesight, hard to see, see less, see much less, sight, vision,
      vista`,
    ],
  },
  {
    name: 'Dizziness',
    points: 4,
    anyOf: [DIZZINESS],
  },
  {
    name: 'Bleeding',
    points: 4,
    anyOf: [
      BLEEDING,
      BLOOD,
      ...GUT_BLEEDING,
      'blood in my urine, gushing, nosebleed, peeing blood, spurting, unexplained bruises',
    ],
  },
  {
    name: 'Fever',
    points: 4,
    anyOf: FEVER,
  },
  {
    name: 'High fever',
    points: 1,
    anyOf: HIGH_FEVER,
  },
  {
    name: 'Vomiting',
    points: 4,
    anyOf: [VOMITING],
  },
  {
    name: 'Looking or feeling very ill',
    points: 4,
    anyOf: [
      PALLOR,
      `about to drop, barely get out of bed, can't get out of bed, casi se cae, drenched,
      feel awful, feel horrible, feel ill, feel lousy, feel off, feel sick, feel strange,
      feel terrible, feel weird, had to crawl, looks awful, looks bad, looks sick, looks terrible,
      se ve mal, shakes, shaking, shaky, sickest, siento muy mal, so sick, sudan, sudando, sudor,
      sweating, sweaty, temblando, too sick to, unwell, washed out, wrung out`,
    ],
  },
  {
    name: 'Abnormal color',
    points: 4,
    anyOf: [
      ...JAUNDICE,
      `amarillo, azul, blotches, blue, bluish, dusky, gone dark, gotten dark, looks orange,
      looks yellow, morado, purple, turned black, turned gray, turned yellow, turning dark,
      went gray`,
      requireNearby('orina, pee, urine', 'brown, cola, pink, red, tea colored'),
    ],
  },
  {
    name: 'Low intake or output',
    points: 4,
    anyOf: [
      LOW_URINE,
      `barely drinking, barely eating, bone dry, mucha sed, no come, no ha querido comer,
      no interest in bottles, no quiere comer, no quiere tomar, not drink, not drinking, not eat,
      not eaten, not eating, not feeding, not latch, not nurse, not take a bottle, ojos hundidos,
      refusing bottles, refusing to eat, thirsty`,
    ],
  },
  {
    name: 'Injury or exposure',
    points: 3,
    anyOf: [
      FALL,
      `accident, accidentally, accidente, airbag, assaulted, bit by a dog, bleach, by mistake,
      crash, crushed, dog bite, dove into, electric, fumes, golpe, got hit, got into, hit my head,
      knocked, ladder, landed, mower, outlet, pegó, por error, punched, run over, saw blade, shock,
      slammed, split open, struck, swallowed it, thrown from, tragó, wreck`,
    ],
  },
  {
    name: 'Pain',
    points: 1,
    anyOf: [PAIN, 'burning, discomfort, pressure, squeezing', ...HEADACHE],
  },
  {
    name: 'Head, face or neck',
    points: 1,
    anyOf: [
      `boca, cabeza, cara, cuello, eye, face, garganta, head, jaw, lips, mouth, neck, ojo, throat,
      tongue`,
    ],
  },
  {
    name: 'Abdomen or flank',
    points: 2,
    anyOf: [ABDOMEN, 'costado, flank, groin, kidney, left side, right side'],
  },
  {
    name: 'Swelling',
    points: 1,
    anyOf: [SWELLING],
  },
  {
    name: 'Loss of use of a limb',
    points: 4,
    anyOf: [
      requireNearby(
        LIMB,
        `can't feel, can't move, can't use, dead, dragging, drags, feels heavy, no puedo mover,
        not move, not work`,
      ),
    ],
  },
  {
    name: 'Inflamed skin',
    points: 1,
    anyOf: [
      INFLAMED,
      'blisters, bulging, foul, hives, leaking, oozing, pus, rash, ronchas, smells, smelly',
    ],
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
      `afib, aneurysm, asma, asthma, biopsy, bypass, cancer, cath, chemo, CHF, cirrhosis, cirugía,
      clot, clozapine, colonoscopy, COPD, diabetes, diabetic, diabético, dialysis, discharged,
      emphysema, epilepsy, EPOC, feeding tube, fistula, glipizide, heart attack, heart disease,
      heart failure, hysterectomy, immunotherapy, incision, inject drugs, insulin, kidney disease,
      liver disease, myasthenia, operación, operaron, operation, pacemaker, PICC, port, post op,
      procedure, quimio, replacement, shunt, sickle cell, stent, stoma, stroke, surgery,
      tonsillectomy, transplant, white count`,
    ],
  },
  {
    name: 'Long-standing or familiar',
    points: -2,
    anyOf: [
      `always, as a child, as a kid, as a teen, as usual, chronic, comes and goes, couple months,
      de vez en cuando, every month, every winter, feels the same, few months, few weeks, flare,
      for months, for two weeks, for weeks, for years, gradually, hace años, hace meses,
      hace semanas, hace tiempo, last month, last year, lately, months ago, occasional,
      occasionally, on and off, once a week, past year, same as, several months, six months, slowly,
      sometimes, times a week, times a year, twice a month, when I was a teenager, when I was young,
      years ago`,
    ],
  },
  {
    name: 'Mild',
    points: -3,
    anyOf: [
      `leve, low fever, low grade, manageable, mild, mildly, minor, no rush, not urgent, poquito,
      slight, slightly, small`,
    ],
  },
  {
    name: 'Improving or otherwise well',
    points: -3,
    anyOf: [
      `acting normal, and playing, back to normal, better now, can bend, can move it, come bien,
      doing fine, doing well, drinking fine, drinking lots, drinking normally, drinking ok,
      drinking plenty, drinking well, easing, eating ok, eating well, eats great, feeding fine,
      feeding well, feel fine, feel great, feel normal, feeling better, fine now, fine today,
      getting better, going well, happy, healing, improving, juega, keeping fluids down, lot better,
      mejorando, much better, nearly gone, otherwise feel, otherwise fine, otherwise well,
      playing normally, resolved, siento mejor, still playing, walking fine, well controlled,
      went fine`,
    ],
  },
  {
    name: 'Routine request or everyday cause',
    points: -3,
    anyOf: [
      `annual, attachment, authorization, bill, carta, clearance, computer, copay, dermatologist,
      desk, dietitian, expected, expensive, fax, flu shot, form, formulario, generic, insurance,
      justificante, letter for, mammogram, need a letter, need a note, note for, pap, paperwork,
      password, physical therapy, PT, receta, records, referral, refill, renew, reschedule,
      resultados, results, resurtir, screening, seguro, shots, supplies, vaccine, vacuna`,
    ],
  },
  {
    name: 'Minor complaint',
    points: -3,
    anyOf: [
      `acne, allergies, arthritis, bunion, caffeine, canker, carpal tunnel, carsick, cold symptoms,
      colic, congested, congestion, constipated, dandruff, daycare, diaper rash, dolor de garganta,
      dry skin, ear, earache, eczema, estreñida, gas, gout, gripa, gums, hangnail, hangover,
      hemorrhoid, hiccups, hongos, I have a cold, IBS, ingrown, insomnia, jet lag, lice, menopause,
      mocos, mole, mosquito, nail, nipples, oído, plantar, pollen, postnasal, psoriasis, rosacea,
      rozaduras, runny nose, scraped, scratchy throat, sinus, sinuses, sneezing, sore throat,
      sprain, stomach bug, strained, strep, stuffy, stye, sunburn, teething, tendonitis, toenail,
      toothache, twisted, vaginal itching, wart, yeast`,
    ],
  },
  {
    name: 'Question about self-care or a prescription',
    points: -3,
    anyOf: [
      `adjust, antihistamine, brace, brand, cream, diet, dieta, exercises, gym, ice or heat,
      is it ok to, is it safe, is that normal, lotion, melatonin, moisturizer, ointment, OTC,
      over the counter, pomada, probiotic, restart, shampoo, since starting, stretches, supplement,
      switch, tips, vitamin, wear off, workout`,
    ],
  },
];
