import { requireNearby, requireReading, type Sign } from '../sign';
import { FEVER, HEADACHE, STIFF_NECK } from './symptoms';
import {
  BLOOD_PRESSURE,
  DIFFICULTY,
  DIZZINESS,
  INFLAMED,
  NUMBNESS,
  PAIN,
  RECENT,
  SEVERE,
  SUDDEN,
  SWELLING,
  VISION_CHANGE,
  VOMITING,
  WEAKNESS,
} from './vocabulary';

const ONE_SIDE = `arm and leg, both legs, brazo derecho, brazo izquierdo, cara, cheek and hand,
  dos piernas, face, half of my body, hand and foot, hand and leg, lado derecho, lado izquierdo,
  left arm, left cheek, left half, left leg, left side, medio cuerpo, mitad del cuerpo, one arm,
  one side, right arm, right cheek, right half, right leg, right side, un lado, whole side`;
const HEAD_PAIN = `dolor de cabeza, duele la cabeza, duele muchísimo la cabeza, head ache,
  head hurts, head is killing, head is pounding, head is throbbing, head pain, headache,
  pain in my head`;
const VISION = 'eye, eyesight, ojo, sight, veo, vision, vista';
const SEIZURE = 'ataque epiléptico, convulsion, seizure';

export const BRAIN_AND_EYE_SIGNS: Sign[] = [
  {
    name: 'Stroke',
    anyOf: [
      requireNearby(ONE_SIDE, NUMBNESS),
      requireNearby(ONE_SIDE, WEAKNESS),
      requireNearby(
        ONE_SIDE,
        `can't control, can't lift, can't move, can't raise, can't use, clumsy, dragging, hanging,
        limp, no mueve, no puedo levantar, no puedo mover, not cooperating, not move, not moving,
        not work right, sin poder mover, useless`,
      ),
      requireNearby(
        'boca, cara, face, facial, mouth, smile',
        `caída, chueca, crooked, dribbles, droop, droopy, dropped, enchuecó, looks different on,
        lopsided, lower than, pulling to one side, sagging, torcida, uneven`,
      ),
      requireNearby(
        'palabras, sentences, speaking, speech, talking, words',
        `come out wrong, coming out wrong, garbled, gibberish, jumbled, mixed up, nonsense,
        not come out, not coming out, scrambled`,
      ),
      requireNearby(SUDDEN, NUMBNESS),
      requireNearby(SUDDEN, WEAKNESS),
      requireNearby(
        SUDDEN,
        "balance, can't hear, can't stand, can't walk, deaf, dizzy, equilibrio",
      ),
      `arrastra las palabras, can't find words, can't get my words out, can't get the words,
      can't think of the words, difficulty speaking, falling to the left, falling to the right,
      habla enredado, habla raro, hablando enredado, hablando raro, leaning to one side,
      like I am drunk, lost the use of, no puedo hablar, no se le entiende, not do what I tell it,
      paralizado, paralyzed, slur, slurred, slurring, sounds drunk, speech is off, talking funny,
      traba la lengua, trouble finding words, trouble getting words, trouble speaking,
      trouble talking, wrong words`,
      requireNearby(
        DIZZINESS,
        `barely walk, can't stand, can't walk, keep falling, no puedo caminar, staggering,
        stumbling`,
      ),
      requireNearby(
        'half of my body, side of my body, side of my face',
        'pins and needles, tingling, tingly',
      ),
      requireNearby('arm and leg, left arm, left side, one side, right arm, right side', 'heavy'),
      requireNearby(
        'speech',
        `changed, different, funny, hard to understand, muddled, mumbled, mushy, slow, strange,
        thick, unclear, weird`,
      ),
    ],
  },
  {
    name: 'Confusion or reduced consciousness',
    anyOf: [
      `acting confused, acting drunk, and confused, babbling nonsense, barely awake,
      barely responding, barely rouse, barely wake, became confused, black out, blacked out,
      blacking out, blank stare, came to on the floor, can't keep her awake, can't remember where I,
      can't rouse, can't stay awake, can't wake, collapsed, confused and, cosas sin sentido,
      cuesta despertarlo, delirando, delirious, desmayado, desmayar, desmayo, desorientado,
      desvanecí, desvaneció, difficult to wake, difícil despertarlo, disoriented,
      everything went black, faint, forgot my name, getting confused, hard to keep awake,
      hard to rouse, hard to wake, incoherencias, incoherent, inconsciente, just staring,
      keeled over, knocked myself out, lethargic, loss of consciousness, lost consciousness,
      mixed up today, more confused, new confusion, next thing I knew, next thing I remember,
      no despierta, no me conoce, no puedo despertar, no reacciona, no reconoce, no responde,
      no respondía, no sabe dónde, no sabe quién, not come around, not know my name,
      not know what day, not know where I, not know who I, not making sense, not recognize anyone,
      not recognize us, not remember falling, not responding to us, not wake up, not waking,
      pass out, passed out, passing out, perdió el conocimiento, seems confused, seems mixed up,
      seems out of it, slumped over, so confused, staring into space, talking nonsense, unconscious,
      unresponsive, what year it is, woke up confused, woke up with people`,
      requireNearby(SUDDEN, 'confundido, confused, confusion'),
      requireNearby('desperté, encontré, found, woke up', 'floor, ground, piso, suelo'),
      requireNearby(
        'abuelo, dad, esposo, father, grandma, grandpa, husband, mamá, mom, mother, papá, wife',
        'confundido, confused',
      ),
      requireNearby("can't get, can't keep", 'stay awake, wake up'),
    ],
  },
  {
    name: 'Seizure',
    anyOf: [
      `convulsing, convulsionando, convulsionó, dio un ataque, eyes rolled back, eyes rolled up,
      grand mal, having a seizure, ojos en blanco, seizing, tuvo una convulsión`,
      requireNearby(SEIZURE, RECENT),
      requireNearby(SEIZURE, 'again, another, first, like, long, minutes, now, still, think'),
      requireNearby(
        'jerking, shaking, twitching',
        'all four limbs, foaming, not respond, went stiff',
      ),
      requireNearby(
        'ataque, episode, fit, spell',
        'jerking, shaking, staring, stiff, temblaba, twitching',
      ),
      requireNearby(
        'arms, body, legs, limbs',
        'jerking, shaking, twitching',
        'rhythmic, uncontrollably, violently',
      ),
      'espuma por la boca, foaming at the mouth',
    ],
  },
  {
    name: 'Sudden or worst headache',
    anyOf: [
      'thunderclap',
      requireNearby(HEAD_PAIN, SEVERE),
      requireNearby(HEAD_PAIN, SUDDEN),
      'worst migraine',
    ],
  },
  {
    name: 'Headache with a warning sign',
    points: 3,
    anyOf: HEADACHE,
    withAnyOf: [
      STIFF_NECK,
      VISION_CHANGE,
      requireReading(BLOOD_PRESSURE, [170, 300]),
      `came on in seconds, confundido, confused, exploded, like a bat, like nothing, never felt,
      never had a headache, never had anything like, never had one like, nunca me había, pupil,
      shunt, unlike, worst ever, worst I have ever, worst of my life`,
      requireNearby('jaw, mandíbula', 'chew, masticar'),
      VOMITING,
    ],
  },
  {
    name: 'Threat to sight',
    anyOf: [
      requireNearby(
        VISION,
        `all gray, black specks, black spot, blind spot, cobwebs, cortina, curtain, dark area,
        dark spot, destellos, dimmed, flashes, flashing, lightning, mancha negra, shade, shadow,
        sombra, sparks, veil, went black, went dark, went gray, went out`,
      ),
      requireNearby("blurry, can't see, eyesight, sight, veo, vision, vista", SUDDEN),
      requireNearby('eye, ojo', 'black, dark, negro, oscuro', SUDDEN),
      requireNearby('eye, ojo', PAIN, VISION_CHANGE),
      requireNearby('eye, ojo', PAIN, SEVERE),
      requireNearby(
        'eye, ojo',
        `acid, barely see, bleach, blind, can't see, casi no veo, chemical, cleaner, cloro,
        dejé de ver, flew in, lye, metal, no puedo ver, no veo, piece of glass, poked, químico,
        splashed, stabbed`,
      ),
      requireNearby('floaters', 'bunch, flashes, lots, new, shower'),
      `dejé de ver, double vision, flashes of light, going blind, halos around, loss of vision,
      lost sight, lost vision, perdí la vista, pupil is bigger, pupils are different,
      rings around lights, see two of, seeing double, sight is gone, veo doble, visión doble,
      vision is doubled, vision is gone, vision is missing, vision loss, vista doble, went blind`,
      requireNearby('pupil', 'bigger, larger, unequal, uneven'),
    ],
  },
  {
    name: 'Spinal cord compression',
    points: 6,
    anyOf: ['back, ciática, disc, espalda, sciatica, spine'],
    withAnyOf: [
      requireNearby(
        NUMBNESS,
        `between my legs, both legs, bottom, buttocks, entre las piernas, genitals, groin, ingle,
        inner thighs, private, saddle, wipe`,
      ),
      requireNearby('bladder, bowel, orina, pee, urine', "accident, can't hold, control"),
      requireNearby('legs, piernas', WEAKNESS),
      'incontinent, peed myself, soiled myself, wet myself, wetting myself',
      "can't feel my legs, can't move my legs, foot drop, foot is dragging",
      requireNearby('pee, stool, urine', 'leaking', 'now, started, today, without'),
      requireNearby("can't feel, can't tell", 'need to go, pee, peeing'),
    ],
  },
  {
    name: 'Progressive weakness',
    anyOf: [
      requireNearby('arms and legs, both arms, both legs, dos piernas, legs keep', WEAKNESS),
      requireNearby(
        `${NUMBNESS}, ${WEAKNESS}, hormigueo, tingling`,
        'creeping up, moving up, spreading up, subiendo',
      ),
      "can't feel my legs, can't move my legs",
    ],
  },
  {
    name: 'Infection around the brain or eye',
    anyOf: FEVER,
    withAnyOf: [
      'light bothers, light hurts, light sensitivity, molesta la luz, sensitive to light',
      requireNearby('eye, eyelid, ojo', 'bulging, hurts to move, swollen shut'),
      requireNearby('cara, face, jaw, mandíbula, under my tongue', SWELLING),
    ],
  },
  {
    name: 'Painful red eye',
    points: 2,
    anyOf: [requireNearby('eye, ojo', PAIN)],
    withAnyOf: [INFLAMED, VISION_CHANGE],
  },
  {
    name: 'Numbness or weakness that affects walking',
    points: 3,
    anyOf: [NUMBNESS, WEAKNESS],
    withAnyOf: [requireNearby('caminar, stand, walk', DIFFICULTY)],
  },
  {
    name: 'Headache with a newly stiff neck',
    anyOf: [STIFF_NECK],
    withAnyOf: [requireNearby('headache', 'bad, days, since, today')],
  },
  {
    name: 'Jerking with loss of awareness',
    anyOf: ['jerking, shaking, twitching, went stiff'],
    withAnyOf: ['eyes rolled, not answer, not remember, not respond, peed myself, wet myself'],
  },
  {
    name: 'Eye injury',
    points: 5,
    anyOf: [requireNearby('eye, ojo', 'golpe, hit, pegó, punched, scratched, shot, struck')],
  },
];
