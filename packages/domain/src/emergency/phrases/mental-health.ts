import { requireNearby, type Sign } from '../sign';

export const MENTAL_HEALTH_SIGNS: Sign[] = [
  {
    name: 'Self-harm, said directly',
    anyOf: [
      `cortarme, cut my wrist, cutting myself, end it all, end my life, ending it all,
      ending my life, ganas de morir, ganas de morirme, hacerme daño, hacerse daño, hang myself,
      harm myself, kill myself, matarme, matarse, me corté las venas, quiero matar, quiero morir,
      quiero morirme, quitarme la vida, quitarse la vida, rather be dead, self harm, shoot myself,
      slit my wrist, take my life, take my own life, unalive, wanna die, want to be dead,
      want to die, wish I was dead`,
      requireNearby(
        'afraid, might, plan, scared, thinking, thoughts, urge, want',
        `about dying, about the bridge, crashing my car, cut myself, do something to myself,
        driving into, driving off, end things, ending it, ending things, hurt myself, hurt someone,
        into the river, into traffic, jumping off, kill someone, not being here, not waking up,
        off a bridge, overdosing, taking all my medication, taking all my meds, taking all my pills,
        taking them all, use my gun`,
      ),
      requireNearby('thoughts, urge', 'harm my baby, hurt my baby, shake my baby'),
    ],
  },
  {
    name: 'Self-harm, said indirectly',
    anyOf: [
      `acabar con mi vida, acabar con todo, been cutting again, better off dead, better off if I,
      better off without, can't do this anymore, can't go on anymore, can't go on like this,
      can't keep going like this, can't keep myself safe, can't see a future, done fighting,
      done with life, enough to kill, estarán mejor sin mí, estaría mejor sin mí,
      estarían mejor sin mí, fatal dose, give up on life, going to hurt someone, goodbye letter,
      goodbye note, happier without me, hoping I wouldn't wake, if I was gone, it easier without me,
      lethal, me despedí de todos, mejor muerto, never wake up, no aguanto vivir,
      no one would miss me, no quiero despertar, no quiero estar aquí,
      no quiero estar en este mundo, no quiero existir, no quiero seguir viviendo, no quiero vivir,
      no reason to live, no tengo ganas de vivir, no vale la pena seguir, no vale la pena vivir,
      no way out, no will to live, nobody would miss me, not be around much longer,
      not safe with myself, not see a future, not see the point anymore,
      not sure I can keep myself safe, not think I can go on, not think I can keep going,
      not think I can keep myself safe, not want to be alive, not want to be around anymore,
      not want to be here, not want to do this anymore, not want to exist, not want to live,
      not want to wake up, not worth living, nothing to live for, pensado en tomarme todas,
      quiero desaparecer, rather not be alive, said my goodbyes, sentido a la vida, sentido a nada,
      sentido a vivir, take all my pills at once, take the whole bottle, terminar con mi vida,
      this is goodbye, tired of living, want it all to end, want it all to stop, want to disappear,
      what I might do to myself, wish I had died, wish I wouldn't wake up, won't be a burden,
      y no despertar, ya no puedo más`,
      requireNearby(
        'no point, not see a reason, not see the point, what is the point',
        'alive, anymore, anything, keep going, life, living',
      ),
      requireNearby(
        `counted out, guardadas, hoarding, juntando, lined up, saved, saving, saving up, stash,
        stockpiling`,
        'meds, pastillas, pills',
      ),
      requireNearby('gave, given, giving', 'away', 'belongings, possessions, stuff, things'),
      requireNearby(
        'gun, noose, pistol, pistola, rope',
        'bought, got out, holding, loaded, looking at, thinking',
      ),
      requireNearby('no reason, not deserve', 'keep living, to be alive, to live'),
      'how many pills it takes, ways to die',
    ],
  },
  {
    name: 'Psychosis',
    anyOf: [
      `alucinaciones, coming to kill, delusional, escucho voces, hallucinating, hallucinations,
      hearing voices, kill everyone, kill us, oigo voces, people who aren't there, psychotic,
      scary thoughts, seeing people who, seeing things that, spying on, things that aren't there,
      thinks the FBI, threatening to kill, voices in my head, voices telling`,
      requireNearby('voces, voices', 'commanding, dicen, telling'),
      requireNearby('manic, paranoid', 'no sleep, not slept'),
      requireNearby('amenaza, carrying, threatening', 'cuchillo, gun, knife'),
    ],
  },
  {
    name: 'Hopelessness with a means or a plan',
    anyOf: [
      'a burden, dark place, dark thoughts, hopeless, sin esperanza, so depressed, worthless',
    ],
    withAnyOf: [
      `all my pills, bridge, car running, death, die, dying, goodbye, gun, made a plan, morir,
      not safe, picked a date, razor, rope`,
    ],
  },
];
