import { requireNearby, requireReading, type Sign } from '../sign';
import {
  BLOOD_PRESSURE,
  HEADACHE,
  NUMBNESS,
  PAIN,
  RECENT,
  SEVERE,
  STIFF_NECK,
  SUDDEN,
  VISION_CHANGE,
  WEAKNESS,
} from './vocabulary';

const ONE_SIDE = `one side, left side, right side, half of my body, left arm, right arm, one arm, left leg,
  right leg, arm and leg, face, un lado, brazo izquierdo, brazo derecho, cara`;
const HEAD_PAIN =
  'headache, head pain, head hurts, pain in my head, dolor de cabeza, duele la cabeza';
const VISION = 'vision, sight, eyesight, eye, vista, ojo, veo';
const SEIZURE = 'seizure, convulsion, ataque epiléptico';

export const BRAIN_AND_EYE_SIGNS: Sign[] = [
  {
    name: 'Stroke',
    anyOf: [
      requireNearby(ONE_SIDE, NUMBNESS),
      requireNearby(ONE_SIDE, WEAKNESS),
      requireNearby(
        ONE_SIDE,
        "can't move, can't lift, not move, heavy, dragging, clumsy, no puedo mover",
      ),
      requireNearby(
        'face, facial, mouth, smile, cara, boca',
        'droop, droopy, crooked, lopsided, uneven, sagging, caída, torcida, chueca',
      ),
      requireNearby(
        'speech, words, palabras',
        'garbled, jumbled, wrong, mixed up, not come out, nonsense',
      ),
      requireNearby(SUDDEN, NUMBNESS),
      requireNearby(SUDDEN, WEAKNESS),
      requireNearby(
        SUDDEN,
        "balance, dizzy, can't walk, can't stand, can't hear, deaf, equilibrio",
      ),
      `slurred, slurring, paralyzed, trouble speaking, difficulty speaking, trouble talking,
      can't get the words, trouble getting words, trouble finding words, can't find words, habla raro,
      no puedo hablar, arrastra las palabras, paralizado`,
    ],
  },
  {
    name: 'Confusion or reduced consciousness',
    anyOf: [
      `faint, passed out, blacked out, collapsed, unconscious, unresponsive, lost consciousness,
      loss of consciousness, woke up on the floor, disoriented, delirious, incoherent, lethargic,
      seems confused, acting confused, more confused, became confused, woke up confused,
      confused and, and confused, new confusion, not know where I, not recognize us, seems out of it,
      hard to wake, difficult to wake, can't wake, not wake up, barely wake, barely awake, barely responding, hard to keep awake,
      desmayo, desmayado, desmayar, inconsciente, perdió el conocimiento, desorientado, no despierta,
      no reacciona, no reconoce, cuesta despertarlo, difícil despertarlo`,
      requireNearby(SUDDEN, 'confused, confusion, confundido'),
    ],
  },
  {
    name: 'Seizure',
    anyOf: [
      'seizing, having a seizure, convulsing, eyes rolled back, convulsionando, tuvo una convulsión',
      requireNearby(SEIZURE, RECENT),
      requireNearby(SEIZURE, 'first, another, minutes, like, think, now, again, still'),
      requireNearby('jerking, shaking, twitching', 'went stiff, not respond'),
    ],
  },
  {
    name: 'Sudden or worst headache',
    anyOf: ['thunderclap', requireNearby(HEAD_PAIN, SEVERE), requireNearby(HEAD_PAIN, SUDDEN)],
  },
  {
    name: 'Headache with a warning sign',
    anyOf: HEADACHE,
    withAnyOf: [
      STIFF_NECK,
      VISION_CHANGE,
      requireReading(BLOOD_PRESSURE, [170, 300]),
      'worst I have ever, worst of my life, never felt, like nothing, unlike, confused, confundido',
      requireNearby('jaw, mandíbula', 'chew, masticar'),
    ],
  },
  {
    name: 'Threat to sight',
    anyOf: [
      requireNearby(
        VISION,
        'curtain, shadow, veil, flashes, went black, went dark, cortina, sombra, destellos',
      ),
      requireNearby('vision, sight, eyesight, blurry, vista, veo', SUDDEN),
      requireNearby('eye, ojo', PAIN, VISION_CHANGE),
      requireNearby('eye, ojo', PAIN, SEVERE),
      requireNearby(
        'eye, ojo',
        "can't see, bleach, chemical, cleaner, splashed, metal, cloro, químico, no veo",
      ),
      requireNearby('floaters', 'new, shower, lots, bunch, flashes'),
      `lost vision, losing vision, loss of vision, vision loss, lost sight, went blind, double vision,
      seeing double, flashes of light, halos around, perdí la vista, veo doble`,
    ],
  },
  {
    name: 'Spinal cord compression',
    anyOf: ['back, sciatica, spine, disc, espalda, ciática'],
    withAnyOf: [
      requireNearby(
        NUMBNESS,
        'groin, saddle, between my legs, inner thighs, genitals, private, buttocks, wipe, both legs, ingle, entre las piernas',
      ),
      requireNearby('bladder, bowel, urine, pee, orina', "control, can't hold, accident, leaking"),
      requireNearby('legs, piernas', WEAKNESS),
      'wet myself, wetting myself, peed myself, soiled myself, incontinent',
    ],
  },
];
