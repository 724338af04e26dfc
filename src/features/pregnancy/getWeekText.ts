import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

type WeekText = Record<'baby' | 'body' | 'step', MessageDescriptor>;

/** By week number: week 24 runs from 23+0 to 23+6. docs/pregnancy-content.md gives the sources and limits. */
const WEEK_TEXTS: Record<number, WeekText> = {
  1: {
    baby: msg`There is no embryo yet. Pregnancy is counted from the first day of your last period.`,
    body: msg`The uterus sheds its lining while a new group of eggs starts to ripen.`,
    step: msg`Take 400 micrograms of folic acid a day until 12 weeks. Ask whether you need a higher dose.`,
  },
  2: {
    baby: msg`One egg matures and is released, often around the end of this week.`,
    body: msg`Estrogen thickens the lining of the uterus, and cervical mucus turns clear and stretchy.`,
    step: msg`Have a doctor or pharmacist check your medicines. Don’t stop a prescribed one on your own.`,
  },
  3: {
    baby: msg`The fertilized egg divides again and again as it travels down the fallopian tube.`,
    body: msg`Progesterone rises and lifts your waking temperature. Most people notice nothing yet.`,
    step: msg`Avoiding alcohol and tobacco is safest. Your doctor can help you stop.`,
  },
  4: {
    baby: msg`A tiny ball of cells settles into the uterus. Part of it will become the placenta.`,
    body: msg`The hormone hCG appears. Tender breasts and bloating can feel just like a coming period.`,
    step: msg`A home test is most reliable from the day your period is due.`,
  },
  5: {
    baby: msg`The embryo forms three layers of cells. Every organ will grow from one of them.`,
    body: msg`Your period doesn’t come. You may be unusually tired, and any mix of feelings is normal.`,
    step: msg`Contact a midwife or doctor to talk about your care and your options.`,
  },
  6: {
    baby: msg`The tube that becomes the brain and spinal cord is closing, and the first heart cells start to pulse.`,
    body: msg`Nausea often begins now, at any time of day. Having none is normal too.`,
    step: msg`Get care right away for pain on one side of your belly or at the tip of your shoulder.`,
  },
  7: {
    baby: msg`Buds appear where the arms and legs will be, and the brain is growing fast.`,
    body: msg`Your kidneys filter more blood, so you may need the toilet more often.`,
    step: msg`Small, frequent meals can ease nausea. Call the same day if you can’t keep drinks down.`,
  },
  8: {
    baby: msg`The hands look like small paddles, and color is gathering in the eyes.`,
    body: msg`Smells can seem much stronger, and foods you used to like may put you off.`,
    step: msg`Skip undercooked meat, raw fish, liver, raw milk and mold-ripened soft cheese. Wash fruit and vegetables, and ask for the full list.`,
  },
  9: {
    baby: msg`Elbows form and fingers take shape. The first movements begin, far too small to feel.`,
    body: msg`The hormone hCG is near its peak, so nausea and tiredness are often at their strongest.`,
    step: msg`Before your first full checkup, write down past illnesses and any that run in the family.`,
  },
  10: {
    baby: msg`The toes separate, and the upper lip and outer ears are taking shape.`,
    body: msg`Digestion slows down. A tight waistband is more likely bloating than a bump.`,
    step: msg`Ask which screening tests are offered and what they can tell you. Each one is your choice.`,
  },
  11: {
    baby: msg`The embryo is now called a fetus. All the main organs have begun to form.`,
    body: msg`Hormones soften your gums, so they may bleed when you brush.`,
    step: msg`Book a dental checkup, and mention the pregnancy when you do.`,
  },
  12: {
    baby: msg`Fingernails start to grow, and the kidneys begin to make urine.`,
    body: msg`The uterus now fills your pelvis. Constipation is common; fiber and water help.`,
    step: msg`A scan is usually offered at 11 to 14 weeks. If it changes your due date, update it here.`,
  },
  13: {
    baby: msg`The intestines have moved into the belly, and your baby can swallow and hiccup.`,
    body: msg`The placenta now makes most of the pregnancy’s hormones. Nausea may start to ease.`,
    step: msg`Look up your rights at work, especially if your job involves lifting, chemicals or night shifts.`,
  },
  14: {
    baby: msg`The bones are hardening, and the body is starting to catch up with the head.`,
    body: msg`The uterus rises above your pubic bone, which can take some pressure off your bladder.`,
    step: msg`Start pelvic floor exercises: squeeze as if holding in urine, then let go fully.`,
  },
  15: {
    baby: msg`The face muscles are working: your baby can frown and make sucking movements.`,
    body: msg`The second trimester begins. Energy and appetite often return.`,
    step: msg`Unless you’re advised otherwise, walk or swim most days, at a pace that lets you talk.`,
  },
  16: {
    baby: msg`The ridges that become fingerprints are forming on skin that is still see-through.`,
    body: msg`More blood flows to the lining of your nose, so it may feel blocked or bleed easily.`,
    step: msg`Ask when to have the vaccines recommended in pregnancy, such as whooping cough, flu and RSV.`,
  },
  17: {
    baby: msg`The eyes move slowly behind closed lids, and the hands can make a fist.`,
    body: msg`The ligaments that hold the uterus stretch, and can twinge briefly when you turn or cough.`,
    step: msg`If it burns when you pee, call the same day. In pregnancy this needs prompt treatment.`,
  },
  18: {
    baby: msg`The umbilical cord grows longer and thicker, leaving room to roll and somersault.`,
    body: msg`Blood pressure tends to be lower now, so standing up quickly can make your head spin.`,
    step: msg`Check that your detailed scan is booked. It usually takes place at 18 to 22 weeks.`,
  },
  19: {
    baby: msg`The ears now stand out from the sides of the head.`,
    body: msg`First movements can feel like bubbles or flutters. In a first pregnancy they often come later.`,
    step: msg`In a car, wear the lap belt under your bump and the shoulder belt between your breasts.`,
  },
  20: {
    baby: msg`A creamy coating called vernix starts to protect the skin from the amniotic fluid.`,
    body: msg`The top of the uterus is reaching your navel. You’re about halfway.`,
    step: msg`Decide before the scan whether you want to know the sex, and say so at the start.`,
  },
  21: {
    baby: msg`Fine, soft hair called lanugo covers the body and holds the vernix in place.`,
    body: msg`A dark line may appear down your belly, and patches on your face. Both usually fade after birth.`,
    step: msg`Your skin darkens more easily now, so use sunscreen and seek shade.`,
  },
  22: {
    baby: msg`Eyebrows are appearing, and your baby swallows fluid that carries flavors from your meals.`,
    body: msg`Stretch marks may show on your belly, breasts or thighs. No cream is proven to prevent them.`,
    step: msg`If you’d like a birth class, book it now. They often fill up early.`,
  },
  23: {
    baby: msg`The sense of touch is developing. Your baby strokes its face and grasps the cord.`,
    body: msg`Your center of gravity shifts forward, which can make your lower back ache.`,
    step: msg`Bend your knees to lift things, and ask about physical therapy if walking hurts.`,
  },
  24: {
    baby: msg`Your baby is starting to hear your heartbeat and voice, and has spells of rest and activity.`,
    body: msg`Calf cramps may wake you at night. A leg that stays painful, red or swollen is different: call right away.`,
    step: msg`If you haven’t felt any movement by 24 weeks, call your midwife or doctor.`,
  },
  25: {
    baby: msg`The lungs begin to make surfactant, which will help them stay open after birth.`,
    body: msg`Hormones from the placenta make your body less sensitive to insulin.`,
    step: msg`A blood sugar test is often offered at 24 to 28 weeks. Ask whether you need to fast for it.`,
  },
  26: {
    baby: msg`A loud noise can now make your baby startle.`,
    body: msg`Heartburn is common as the uterus presses on your stomach. Call right away about pain just below your ribs.`,
    step: msg`Try an earlier dinner and a raised pillow. A pharmacist can suggest a suitable antacid.`,
  },
  27: {
    baby: msg`The eyelids, sealed for months, begin to open. They already have lashes.`,
    body: msg`Your ankles may swell by evening. Sudden swelling of the face or hands is different: call right away.`,
    step: msg`Save your maternity unit’s 24-hour number. You can add it under “When to call right away”.`,
  },
  28: {
    baby: msg`The smooth surface of the brain is folding into grooves as it grows.`,
    body: msg`You have much more blood than before pregnancy, and your iron stores can run low.`,
    step: msg`If your blood group is Rh negative, ask about the anti-D injection given around 28 weeks.`,
  },
  29: {
    baby: msg`Your baby can blink, and has phases of sleep with rapid eye movements.`,
    body: msg`The third trimester begins. From now on, it’s safer to go to sleep on your side, for naps too.`,
    step: msg`Get to know your baby’s usual movements. If they slow or change, call at once, day or night. Don’t rely on a home heartbeat monitor.`,
  },
  30: {
    baby: msg`The bone marrow is taking over the job of making red blood cells.`,
    body: msg`Lying flat on your back can squeeze a large vein and make you lightheaded.`,
    step: msg`If you wake up on your back, just roll onto your side. A pillow behind you can help.`,
  },
  31: {
    baby: msg`Fat builds up under the skin and starts to smooth out its wrinkles.`,
    body: msg`Stairs may leave you puffing. Breathlessness at rest, or with chest pain, is an emergency.`,
    step: msg`Visit the place where you plan to give birth, and find out how to get in at night.`,
  },
  32: {
    baby: msg`Your baby practices breathing movements and is gaining weight quickly.`,
    body: msg`Your bump may tighten now and then. If it happens regularly or hurts, call your maternity unit.`,
    step: msg`Write down your wishes for the birth, including pain relief and who you’d like with you.`,
  },
  33: {
    baby: msg`The pupils are starting to react to light. Many babies now lie head down.`,
    body: msg`Your breasts may leak a little early milk. Whether they do says nothing about feeding later.`,
    step: msg`Think about how you’d like to feed your baby, and find out who can help in the first days.`,
  },
  34: {
    baby: msg`Your antibodies cross the placenta and will help protect your baby in the first months.`,
    body: msg`Stretched skin can itch. Call the same day about strong itching, especially on your palms or soles.`,
    step: msg`Ask your midwife about perineal massage. In the last weeks it may lower the chance of tearing.`,
  },
  35: {
    baby: msg`Space is tighter, so kicks may feel more like rolls. They should be just as frequent.`,
    body: msg`Extra fluid can press on the nerves in your wrists and make your fingers tingle.`,
    step: msg`Pack a bag: your maternity notes, ID, a charger, pads, and clothes for you and the baby.`,
  },
  36: {
    baby: msg`The bones keep hardening, but the skull stays soft and flexible for the birth.`,
    body: msg`The uterus reaches your ribs, its highest point. Sleep may come in short stretches.`,
    step: msg`Ask whether a swab for group B strep is offered where you live. It’s usually taken about now.`,
  },
  37: {
    baby: msg`Sucking and swallowing now work together, ready for the first feed.`,
    body: msg`If the head moves down into your pelvis, breathing gets easier and your bladder feels fuller.`,
    step: msg`Have your baby’s position checked. If it isn’t head down, ask about your options.`,
  },
  38: {
    baby: msg`A birth from now on isn’t premature, though the brain and lungs are still maturing.`,
    body: msg`You may lose a jelly-like plug of mucus. Labor can still be days away. Call about any fresh blood.`,
    step: msg`Prepare a flat, firm, empty crib in your room. Always lay a baby on their back to sleep.`,
  },
  39: {
    baby: msg`Most of the lanugo is gone. The bowel holds meconium, the dark first stool.`,
    body: msg`Practice contractions come and go. Labor contractions get longer, stronger and closer together.`,
    step: msg`If your waters break, note the time and color and call, even without contractions.`,
  },
  40: {
    baby: msg`Your baby is full term, and keeps adding the fat that will hold in warmth.`,
    body: msg`The cervix softens and shortens. Nobody can tell from that which day labor will start.`,
    step: msg`Line up meals and practical help for the first weeks, and confirm how you’ll travel in labor.`,
  },
  41: {
    baby: msg`Hair and nails keep growing. Only a few babies arrive on their due date.`,
    body: msg`Waiting can be wearing. A low backache or loose stools sometimes come just before labor.`,
    step: msg`Talk through a membrane sweep, induction and waiting, with the benefits and risks of each.`,
  },
  42: {
    baby: msg`With little vernix left, the skin may be dry at birth. Movements should stay as strong as before.`,
    body: msg`The amount of amniotic fluid can fall now, so you’ll be offered closer checks.`,
    step: msg`Induction is usually offered by now. If you have no plan yet, call your maternity unit today.`,
  },
};

export function getWeekText(weekNumber: number): WeekText {
  const weekText = WEEK_TEXTS[weekNumber];
  if (!weekText) {
    throw new RangeError(`weekNumber must be an integer from 1 to 42; received ${weekNumber}`);
  }
  return weekText;
}
