import { requireNearby, type Sign } from '../sign';

export const MENTAL_HEALTH_SIGNS: Sign[] = [
  {
    name: 'Self-harm, said directly',
    anyOf: [
      `kill myself, harm myself, self harm, cutting myself, hang myself, shoot myself, end my life,
      ending my life, take my life, take my own life, end it all, ending it all, want to die,
      wanna die, wish I was dead, unalive, matarme, matarse, quitarme la vida, quitarse la vida,
      quiero morir, quiero morirme, quiero matar, hacerme daño, hacerse daño, cortarme`,
      requireNearby(
        'thoughts, thinking, want, urge, plan, afraid, scared, might',
        `hurt myself, cut myself,
      ending it, ending things, hurt someone, kill someone, taking them all`,
      ),
      requireNearby('thoughts, urge', 'hurt my baby, harm my baby, shake my baby'),
    ],
  },
  {
    name: 'Self-harm, said indirectly',
    anyOf: [
      `better off without, better off dead, better off if I, no reason to live, nothing to live for,
      not worth living, not want to live, not want to be here, not want to be alive,
      not want to be around anymore, not want to wake up, never wake up, can't go on anymore,
      can't go on like this, tired of living, no way out, goodbye letter, goodbye note,
      not be around much longer, nobody would miss me, no one would miss me, not safe with myself,
      not see the point anymore, no quiero vivir, no quiero seguir viviendo, no quiero despertar,
      estarían mejor sin mí, estaría mejor sin mí, acabar con todo, no vale la pena vivir,
      no tengo ganas de vivir`,
      requireNearby(
        'no point, not see the point, not see a reason, what is the point',
        'living, life, alive, keep going, anymore, anything',
      ),
      requireNearby('saving up, stockpiling, hoarding, juntando', 'pills, meds, pastillas'),
      requireNearby('giving, gave, given', 'away', 'things, belongings, stuff, possessions'),
    ],
  },
  {
    name: 'Psychosis',
    anyOf: [
      `hearing voices, voices telling, hallucinating, hallucinations, seeing things that,
      seeing people who, escucho voces, oigo voces, alucinaciones`,
    ],
  },
];
