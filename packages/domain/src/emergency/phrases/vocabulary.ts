import { listNumberedPhrases } from '../sign';

export const PAIN = `ache, ached, aching, achy, adolorido, agony, backache, cólico, cramp, dolía,
  doliendo, dolor, doloroso, duele, duelen, hurt, killing me, pain, painful, pang, punzada, sore,
  spasm, stabbing, tender, throbbing, thumping`;
export const SEVERE = `10 out of 10, 10/10, 8 out of 10, 8/10, 9 out of 10, 9/10, about a 9,
  agonizing, agony, awful, badly, blinding, brutal, crippling, crying from, crying in pain,
  crying out, crying with, debilitating, dolor muy feo, doubled over, espantoso, excruciating,
  extreme, extremely, fuerte, fuertísimo, horrendous, horrible, horribly, horrific, incredible,
  incredibly, insoportable, intense, intenso, like a knife, like crazy, like hell, muchísimo,
  no aguanto, no me deja, out of control, peor, retuerzo, screaming, searing, severe, severely,
  severo, so bad, so much, so strong, splitting, terrible, terribly, this bad, through the roof,
  tremendo, unbearable, unreal, violent, violently, worse than labor, worst, writhing`;
export const SUDDEN = `abrupt, abruptly, all at once, came on fast, came on in seconds, de golpe,
  de repente, instantly, out of nowhere, out of the blue, repentino, sudden, suddenly,
  within seconds`;
export const RECENT = `acaba de, anoche, ayer, earlier, esta mañana, hour ago, hoy, just,
  last night, minutes ago, this afternoon, this evening, this morning, today, tonight, yesterday`;
export const DIFFICULTY = `apenas, barely, batallando, batallo, can't, costando, cuesta, difficult,
  difficulty, difícil, dificultad, effort, hard, harder, impossible, no puedo, problem, sin poder,
  struggle, struggling, tough, trouble`;
export const SWELLING = `balloon, ballooned, blown up, double the size, edema, hinchado, hinchando,
  hincharon, hinchazón, hinchó, huge, inflamado, much bigger, puffed, puffy, swelled, swelling,
  swollen, twice as big, twice its size, twice the size`;
export const INFLAMED = 'caliente, enrojecido, hot, red, redness, roja, rojo, warm';
export const NUMBNESS = `adormecido, adormeció, can't feel, dormido, duerme, durmió, entumecido,
  entumido, entumió, feels dead, loss of feeling, loss of sensation, lost feeling, no feeling,
  no siento, numb, numbness, went dead`;
export const WEAKNESS = `buckling, can't grip, can't lift, débil, debilidad, fue la fuerza,
  gave out, gave way, give way, giving out, heavy and useless, like jello, like jelly, like rubber,
  lost strength, no strength, no tengo fuerza, not cooperating, not hold me, perdió la fuerza,
  rubbery, sin fuerza, uncoordinated, weak, weaker, weakness`;
export const BLEEDING = `bled, bleed, bloody, clots, coágulos, cuajarones, oozing blood, sangrado,
  sangrando, sangrar, sangre`;
export const VOMITING = `barfing, comes right back up, devolviendo, dry heaving, puke, puked,
  puking, retching, sick twice, throw up, throwup, vomit, vomité`;
export const DIZZINESS = `da vueltas, dizziness, dizzy, fall over, giddy, goes dim, going to fall,
  head swims, light headed, lightheaded, lightheadedness, mareado, mareo, off balance, seeing black,
  spinning, staggering, swimmy, tunnel vision, unsteady, vahído, vertigo, voy a caer, wobbly,
  woozy`;
export const DROWSINESS = `acting different, acting funny, acting odd, acting strange, acting weird,
  adormilado, atontado, can't think straight, como ida, como ido, confundido, confused, cosas raras,
  dazed, decaído, drifts off, drowsy, foggy headed, groggy, less alert, less responsive, loopy,
  mucho sueño, muddled, no contesta, not acting like myself, not acting right, not all there,
  not answering, not making sense, not myself, not with it, saying odd things,
  saying strange things, seems mixed up, seems off, sleeping all day, sleeping more, sleepy,
  slow to answer, slow to respond, somnoliento, spaced out, talking silly, thinking clearly,
  thinking straight, zoned out`;
export const ABDOMEN = `abdomen, abdominal, barriga, belly, bellyache, estómago, gut, left quadrant,
  left ribs, lower left side, lower right side, navel, ombligo, ovary, panza, pelvic, pelvis,
  right quadrant, right ribs, stomach, stomachache, tummy, vientre`;
export const BLOOD_THINNER = `anticoagulant, apixaban, blood thinner, brilinta, clopidogrel,
  coumadin, dabigatran, eliquis, enoxaparin, heparin, lovenox, plavix, pradaxa, rivaroxaban,
  warfarin, warfarina, xarelto`;
export const BLOOD_PRESSURE = 'bp, presión, pressure, systolic, top number';
export const VISION_CHANGE = `blurred, blurry, borroso, change in vision, cloudy vision, dimmed,
  flashing lights, foggy, fuzzy, hazy, lucecitas, nublado, rainbows, see spots, seeing spots,
  seeing stars, sparkles, sparkly, spots in my vision, veo luces, vision change, vision is off,
  vision is worse`;
export const SWEATING = 'clammy, drenched, perspiring, sudando, sudor, sweat, sweaty';
export const BREATHING = `breath, enough air, enough oxygen, for air, get air, inhale, jalar aire,
  need air, respira, respiración, respirando, respirar`;
export const WORSENING = `cada vez peor, empeora, empeorando, increasing, keeps building, spreading,
  worse, worsening`;
export const STOOL = `BM, BMs, bowel movement, caca, diarrhea, evacuaciones, excremento, feces,
  haciendo del baño, hago del baño, heces, hice del baño, obrando, poo, poop, popó, stool`;
export const BLOOD = `amount of blood, amount of red, blood in the tissue, blood mixed, bloody,
  cup of blood, dark blood, fresh blood, full of blood, it is blood, just blood, lot of blood,
  mouthfuls of blood, noticed blood, out blood, passing blood, pure blood, red blood, sangre,
  saw blood, see blood, there is blood, thick blood, up blood, with blood`;
export const LIMB = `ankle, arm, brazo, dedo, finger, foot, forearm, hand, leg, mano, pie, pierna,
  shin, thigh, thumb, tobillo, toe, wrist`;
export const ABNORMAL = `extraño, feels different, feels wrong, funny, looks off, not feel right,
  not look right, not right, odd, rara, raro, sounds off, strange, weird`;

const GESTATIONAL_AGE = listNumberedPhrases(
  '# semanas de gestación, # semanas y, # weeks today, currently # weeks, I am # weeks',
  [6, 42],
);
export const PREGNANCY = `${GESTATIONAL_AGE}, embarazada, embarazo, encinta, kick counts,
  meses de embarazo, missed period, period is late, positive pregnancy test, pregnant,
  semanas de embarazo, trimester, weeks along, weeks gestation, weeks late`;
export const POSTPARTUM = `abortion, aborto, after delivery, baby a week ago, baby last week,
  baby two weeks ago, baby was born, c section, cesárea, cesarean, di a luz, gave birth,
  giving birth, I delivered, just had a baby, me alivié, miscarriage, posparto, post partum,
  postpartum, since delivery, since the birth, tuve a mi bebé`;
export const YOUNG_INFANT = `1 month old, 2 month old, bebé de 1 mes, bebé de 2 meses,
  bebé de dos meses, bebé de un mes, day old, days of age, días de nacido, newborn, one month old,
  preemie, recién nacido, semanas de nacido, two month old, week old, weeks of age`;
export const FALL = `after a fall, bad fall, caí, cayó, fallen, fell, I had a fall, jumped off,
  lost my footing, rolled off, slipped, took a fall, tripped, tumble, went down hard`;
