import type { ReactElement } from 'react';

import { BabyDayDetails } from '@/features/baby/BabyDayDetails';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { ConceiveDayDetails } from '@/features/conceive/ConceiveDayDetails';
import { ContraceptionDayDetails } from '@/features/contraception/ContraceptionDayDetails';
import { PerimenopauseDayDetails } from '@/features/perimenopause/PerimenopauseDayDetails';
import { PregnancyDayDetails } from '@/features/pregnancy/PregnancyDayDetails';

export function CalendarTab(): ReactElement {
  return (
    <CalendarScreen
      renderDayDetails={(date) => (
        <>
          <ConceiveDayDetails date={date} />
          <PerimenopauseDayDetails date={date} />
          <PregnancyDayDetails date={date} />
          <BabyDayDetails date={date} />
          <ContraceptionDayDetails date={date} />
        </>
      )}
    />
  );
}
