import { combinePhrases, listNumberedPhrases, requireNearby, type Sign } from '../sign';
import { GUT_BLEEDING, SEVERE_PAIN } from './symptoms';
import {
  ABDOMEN,
  BLEEDING,
  BLOOD,
  BLOOD_THINNER,
  DIZZINESS,
  DROWSINESS,
  FALL,
  LIMB,
  PAIN,
  SEVERE,
  SWELLING,
  VISION_CHANGE,
  VOMITING,
  WORSENING,
} from './vocabulary';

const MEDICINE = `acetaminophen, antidepressants, aspirin, benadryl, gummies, ibuprofen, insulin,
  jarabe, medicamento, medication, medicine, meds, morphine, oxycodone, pastillas, pills, tablets,
  trazodone, tylenol, vitamins, xanax`;

export const INJURY_AND_POISONING_SIGNS: Sign[] = [
  {
    name: 'Head injury with a warning sign',
    anyOf: [
      requireNearby(
        'cabeza, forehead, head',
        `banged, blow to, bonked, bumped, cracked, fell, golpe, golpeé, golpeó, hit, hitting,
        injury, kicked, knocked, landed on, pegó, pegué, slammed, smacked, struck, whacked`,
      ),
      FALL,
      'concussion, goose egg, got hit, tackled',
    ],
    withAnyOf: [
      BLOOD_THINNER,
      VOMITING,
      DROWSINESS,
      DIZZINESS,
      VISION_CHANGE,
      `boggy, can't remember, clear fluid, knocked out, not remember, pupil, repeating myself,
      same question, squishy`,
      requireNearby('cabeza, head, headache', WORSENING),
      requireNearby('headache', 'bad, growing, nausea, pounding'),
      requireNearby('headache', SEVERE),
    ],
  },
  {
    name: 'Pills that a child may have taken',
    anyOf: ['baby, bebé, granddaughter, grandson, hijo, month old, niño, toddler, year old'],
    withAnyOf: [requireNearby('pastillas, pills, tablets', 'boca, floor, scattered, spilled')],
  },
  {
    name: 'Bleeding that does not stop',
    anyOf: [
      requireNearby(
        `${BLEEDING}, nose bleed, nosebleed`,
        `2 hours, 3 hours, 30 minutes, 45 minutes, can't control, can't get it to stop, can't stop,
        chorro, empapando, for an hour, for hours, golf ball, gushing, half an hour, heavily,
        like crazy, muchísima, mucho, no deja, no para, no se me para, nonstop, not slowing,
        not stop, not stopped, not stopping, over an hour, pouring, profusely, puddle, running down,
        soaked, soaking, spurting, still going, three hours, through my clothes, two hours`,
      ),
      requireNearby('pad, tampon, toalla', 'hora, hour, hourly, minutes, minutos'),
      `bleeding a lot, bleeding badly, blood everywhere, blood is pulsing, heavy bleeding,
      hemorragia, hemorrhaging, large amount of blood, lost a lot of blood, mouthfuls of blood,
      mucha sangre, so much blood, soaking through the bandage, soaking through the dressing,
      soaking through the gauze, soaking through the towel`,
    ],
  },
  {
    name: 'Serious injury',
    anyOf: [
      requireNearby(
        `bite, cortada, corté, cut, dog, gash, herida, laceration, mordió, puncture, slashed,
        sliced, wound`,
        `abierta, axe, can't bend, chainsaw, deep, gaping, machete, mower, needs stitches, profunda,
        saw blade, see fat, table saw, wide open`,
      ),
      requireNearby(
        `${LIMB}, bone, elbow, hueso, shoulder`,
        `chueco, deforme, deformed, dislocated, funny angle, looks bent, looks crooked,
        looks shorter, odd angle, out of place, out of the socket, sticking out, weird angle,
        wrong angle, wrong way`,
      ),
      requireNearby(
        'burn, pot of, quemadura, quemé, quemó, scalded, spilled',
        'big blisters, boiling, charred, grease, hirviendo, hot oil, large blisters, leathery',
      ),
      `alacrán, almost drowned, atropellado, atropelló, bat bite, bat in the bedroom,
      bat in the room, been stabbed by, big gash, bitten by a bat, bitten by a snake, black widow,
      bleach and ammonia, can see bone, copperhead, cottonmouth, cut off the tip, electrocuted,
      gunshot, hanging off, hit by a car, impaled, nail gun, nearly drowned, raped, rattlesnake,
      see tendon, snake bite, strangled, víbora`,
      requireNearby('shock', 'outlet, power line, socket, wire'),
      requireNearby('cat, dog, gato, perro', LIMB, SWELLING),
      requireNearby('burnt, quemé, quemó, scalded', 'badly, third degree'),
      requireNearby(
        'ankle, arm, brazo, hip, leg, pierna, wrist',
        'clearly broken, fracturó, looks broken, quebró, snapped, think I broke',
      ),
    ],
  },
  {
    name: 'Fall or crash with a warning sign',
    anyOf: [
      FALL,
      `accidente de carro, airbag, car accident, choque, choqué, collision, crash, dove into,
      handlebars, rear ended, tackled, wreck`,
    ],
    withAnyOf: [
      BLOOD_THINNER,
      `can't bear weight, can't get up, can't move, can't put weight, can't stand, can't walk,
      no puedo caminar, no puedo levantar, no puedo levantarse, no puedo parar, not let us move,
      not put weight`,
      requireNearby('cuello, neck', PAIN),
      ...SEVERE_PAIN,
      'blood in my urine, peeing blood',
      requireNearby(ABDOMEN, PAIN),
      requireNearby('floor', 'all night, hours, till morning, until morning'),
    ],
  },
  {
    name: 'Poisoning or overdose',
    anyOf: [
      `button battery, carbon monoxide, CO alarm, CO detector, envenenado, gas leak, gave narcan,
      how many she ate, how many she took, how much she drank, how much she swallowed, intoxicado,
      laundry pod, monóxido, overdose, poison control, poisoned, sobredosis, tide pod,
      tomé todas las pastillas, took all my pills, used narcan`,
      requireNearby(
        `ate, bebió, chewed, comió, drank, eaten, got into, ingested, mouthful, sip of, swallowed,
        tomó, tragó`,
        `antifreeze, batería, batteries, battery, bleach, bug spray, chemical, cleaner, cloro, coin,
        detergent, detergente, drano, essential oil, fabuloso, fuel, gasolina, gasoline, imán,
        insecticida, kerosene, lamp oil, lighter fluid, limpiador, magnet, moneda, mothball,
        mouthwash, nail polish remover, nicotine liquid, paint thinner, para limpiar, pesticide,
        pila, pinol, pod, poison, rubbing alcohol, sanitizer, torch oil, vape, veneno, weed killer,
        wild mushroom, windshield`,
      ),
      requireNearby(
        'ate a bunch, ate some of my pills, comió, got hold of, got into, open bottle',
        'gummies, pastillas, pill organizer, pills, tablets, vitamins',
      ),
      requireNearby(
        'gave, swallowed, taken, tomé, tomó, took',
        `demasiadas, entire bottle, frasco entero, half a bottle, handful, medio frasco,
        muchas pastillas, rest of the bottle, todo el frasco, too many, too much, whole bottle,
        whole pack`,
      ),
      requireNearby(
        MEDICINE,
        `accidentally gave, accidentally injected, accidentally took, took a bunch, took double,
        took the wrong`,
      ),
      requireNearby(
        'baby, child, daughter, found, kid, son, toddler',
        'empty bottle, pill bottle, pill box, pill organizer',
      ),
      requireNearby(
        'gave, injected, took',
        'insulin, units',
        'accidentally, by mistake, instead, twice, wrong',
      ),
      requireNearby(MEDICINE, 'all at once, whole bottle'),
      requireNearby(
        'ate, swallowed, tomé, tomó, took',
        listNumberedPhrases('# advil, # aspirin, # ibuprofen, # tylenol', [10, 60]),
      ),
      requireNearby(
        'pastillas, pills',
        'de la abuela, grandmas, grandpas',
        'ate, boca, comió, mouth, swallowed',
      ),
      requireNearby(
        'baby, granddaughter, grandson, month old, toddler, year old',
        'ate, chewed, found, got into, swallowed',
        'antidepressants, edibles, medication, meds, melatonin, pills, tablets',
      ),
      requireNearby('naloxone, narcan', 'gave, hour ago, minutes ago, revived'),
      requireNearby('no sé cuántas, no sé cuánto', 'comió, tragó'),
      combinePhrases(
        'swallowed all, swallowed a bunch of, took a bunch of, took all',
        'antidepressants, sleeping pills, trazodone, tylenol, xanax',
      ),
      requireNearby('swallowed, tomé, tomó, took', 'at once, de una vez, on purpose', MEDICINE),
      listNumberedPhrases('tomé # pastillas, took # pills, took # tablets, took # xanax', [10, 60]),
    ],
  },
  {
    name: 'Alcohol withdrawal',
    anyOf: ['dejé de beber, last drink, quit drinking, stopped drinking'],
    withAnyOf: ['seeing bugs, seeing things, shakes, shaking, shaky, temblando, temblores, tremor'],
  },
  {
    name: 'Bleeding on a blood thinner',
    anyOf: [BLOOD_THINNER],
    withAnyOf: [
      ...GUT_BLEEDING,
      `bleeding for, bleeding since, blood in my urine, huge bruise, keeps bleeding, peeing blood,
      still bleeding`,
      BLOOD,
      requireNearby('headache', 'bad, new, pounding, worse'),
    ],
  },
  {
    name: 'Dosing error in a child',
    anyOf: [requireNearby('di, gave, given', 'baby, bebé, infant, month old, toddler')],
    withAnyOf: ['accidentally, by mistake, double dose, por error, wrong dose'],
  },
  {
    name: 'Fumes in the home',
    anyOf: ['calentador, fumes, furnace, gas heater, gas stove, generator'],
    withAnyOf: [DIZZINESS, VOMITING, DROWSINESS, 'headache, nausea'],
  },
  {
    name: 'Inhaled water or object',
    anyOf: ['atragantó, inhaled smoke, inhaled water, underwater, went under'],
    withAnyOf: [DROWSINESS, 'coughing, tos, wheezing'],
  },
  {
    name: 'Drug toxicity',
    anyOf: ['digoxin, lithium, litio, phenytoin, tramadol'],
    withAnyOf: ['confused, jerking, rigid, stumbling, twitching'],
  },
  {
    name: 'Sedative overdose',
    anyOf: [
      'fentanyl, heroin, methadone, morphine, oxy, oxycodone, percocet, sleeping pills, xanax',
    ],
    withAnyOf: [
      `breathing slow, can't get her up, gurgling, nodding off, pinpoint, slow breathing,
      took extra`,
    ],
  },
  {
    name: 'Possible rabies exposure',
    anyOf: ['bat, fox, murciélago, raccoon, skunk, stray'],
    withAnyOf: ['bite, bitten, mordió, scratched'],
  },
  {
    name: 'Bleeding despite pressure or from a major vessel',
    anyOf: [BLEEDING],
    withAnyOf: [
      `applied pressure, cath site, fistula, held pressure, holding pressure, not stopping it,
      tonsillectomy, tourniquet`,
    ],
  },
  {
    name: 'Deep burn',
    anyOf: ['burn, burnt, quemadura, scalded'],
    withAnyOf: ['skin came off, skin is coming off, skin is white, skin peeled off, third degree'],
  },
];
