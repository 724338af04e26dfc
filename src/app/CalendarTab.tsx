import type { ReactElement } from 'react';

import { BabyDayDetails } from '@/features/baby/BabyDayDetails';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { ContraceptionDayDetails } from '@/features/contraception/ContraceptionDayDetails';
import { PregnancyDayDetails } from '@/features/pregnancy/PregnancyDayDetails';

export function CalendarTab(): ReactElement {
  return (
    <CalendarScreen
      renderDayDetails={(date) => (
        <>
          <PregnancyDayDetails date={date} />
          <BabyDayDetails date={date} />
          <ContraceptionDayDetails date={date} />
        </>
      )}
    />
  );
}
