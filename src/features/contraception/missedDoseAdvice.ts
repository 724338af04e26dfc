import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';

export type AdviceCase = { situation: MessageDescriptor; steps: MessageDescriptor[]; needsCondoms?: boolean };

type MissedDoseAdvice = {
  title: MessageDescriptor;
  cases: AdviceCase[];
  leafletNote: MessageDescriptor;
  urgentSigns?: MessageDescriptor;
};

// The thresholds follow the US Selected Practice Recommendations; `leafletNote` names the stricter product labels.
const COMBINED_PILL_ADVICE: MissedDoseAdvice = {
  title: msg`Late or missed a pill?`,
  leafletNote: msg`Many leaflets count a pill as missed after 12 hours, and some pills have their own rules. Starting a pack late counts too. Inactive pills don’t.`,
  cases: [
    {
      situation: msg`One pill late or missed`,
      steps: [msg`Take it now.`, msg`Take the next at the usual time, even if that makes two in one day.`],
    },
    {
      situation: msg`Two or more missed in a row`,
      needsCondoms: true,
      steps: [
        msg`Take only the latest missed pill now.`,
        msg`Take the next at the usual time, even if that makes two in one day.`,
        msg`Use condoms until you have taken 7 hormone pills in a row.`,
        msg`In the last week before the break, skip the break.`,
      ],
    },
  ],
};

const PROGESTIN_PILL_ADVICE: MissedDoseAdvice = {
  title: msg`Late or missed a pill?`,
  leafletNote: msg`The time limit depends on your pill: 24 hours for drospirenone, 12 for desogestrel and only 3 for the others.`,
  cases: [
    { situation: msg`Within the time limit`, steps: [msg`Take it now.`, msg`Keep your usual schedule.`] },
    {
      situation: msg`Past the time limit`,
      needsCondoms: true,
      steps: [
        msg`Take only the latest missed pill now.`,
        msg`Take the next at the usual time, even if that makes two in one day.`,
        msg`Use condoms for 2 days, or for 7 with drospirenone.`,
        msg`With drospirenone, skip the inactive pills if you missed one of the last 7 hormone pills.`,
      ],
    },
  ],
};

const CALL_STEP = msg`Call your doctor or clinic today.`;
const CLINIC_STEPS = [CALL_STEP, msg`Use condoms until they say you can stop.`];

function listDelayCases(firstStep: MessageDescriptor): AdviceCase[] {
  return [
    { situation: msg`Less than 48 hours`, steps: [firstStep, msg`Keep your usual schedule.`] },
    {
      situation: msg`48 hours or more, or not sure`,
      needsCondoms: true,
      steps: [firstStep, msg`Use condoms for 7 days.`, msg`In the last week before the break, skip the break.`],
    },
  ];
}

const PATCH_ADVICE: MissedDoseAdvice = {
  title: msg`Patch late or came off?`,
  leafletNote: msg`Some leaflets allow only 24 hours, and no delay at all after the break.`,
  cases: [
    ...listDelayCases(msg`Put on a new patch now.`),
    {
      situation: msg`The third patch stayed on into the break`,
      steps: [msg`Take the patch off now.`, msg`Put on the next patch on the usual day.`],
    },
  ],
};

const RING_ADVICE: MissedDoseAdvice = {
  title: msg`Ring late or came out?`,
  leafletNote: msg`Some leaflets allow only 3 hours without the ring, and no delay at all after the break.`,
  cases: [
    ...listDelayCases(msg`Put in a ring now.`),
    {
      situation: msg`The ring stayed in for 3 to 4 weeks`,
      steps: [msg`Take the ring out now.`, msg`Put in the next ring on the usual day.`],
    },
    { situation: msg`The ring stayed in for more than 4 weeks`, needsCondoms: true, steps: CLINIC_STEPS },
  ],
};

const INJECTION_ADVICE: MissedDoseAdvice = {
  title: msg`Late for an injection?`,
  leafletNote: msg`How late an injection can be depends on the product.`,
  cases: [
    {
      situation: msg`The date has passed`,
      needsCondoms: true,
      steps: [...CLINIC_STEPS, msg`You may need a pregnancy test before the injection.`],
    },
  ],
};

const DEVICE_TEXTS = {
  title: msg`Overdue or out of place?`,
  leafletNote: msg`How long it lasts depends on the product and the country.`,
};

const OVERDUE_DEVICE_CASE: AdviceCase = {
  situation: msg`The date has passed`,
  needsCondoms: true,
  steps: CLINIC_STEPS,
};

const IUD_ADVICE: MissedDoseAdvice = {
  ...DEVICE_TEXTS,
  urgentSigns: msg`If you have strong pain, a fever, very heavy bleeding or a positive pregnancy test.`,
  cases: [
    OVERDUE_DEVICE_CASE,
    { situation: msg`You can’t feel the threads, or you feel the IUD itself`, needsCondoms: true, steps: CLINIC_STEPS },
  ],
};

const IMPLANT_ADVICE: MissedDoseAdvice = {
  ...DEVICE_TEXTS,
  urgentSigns: msg`If you have chest pain, trouble breathing, a painful or swollen leg, a sudden bad headache, strong belly pain or a positive pregnancy test.`,
  cases: [
    OVERDUE_DEVICE_CASE,
    { situation: msg`You can’t feel the implant`, needsCondoms: true, steps: CLINIC_STEPS },
    { situation: msg`A fever, redness or pus at the implant, or heavy bleeding`, steps: [CALL_STEP] },
  ],
};

/** Fixed text for the method of `course`. It never depends on the log, because the app cannot tell what was missed. */
export function getMissedDoseAdvice({ method, pill }: ContraceptionCourse): MissedDoseAdvice {
  switch (method) {
    case 'pill':
      return pill?.type === 'progestinOnly' ? PROGESTIN_PILL_ADVICE : COMBINED_PILL_ADVICE;
    case 'patch':
      return PATCH_ADVICE;
    case 'ring':
      return RING_ADVICE;
    case 'injection':
      return INJECTION_ADVICE;
    case 'implant':
      return IMPLANT_ADVICE;
    case 'hormonalIud':
    case 'copperIud':
      return IUD_ADVICE;
  }
}
