import type { ComponentProps, ReactElement } from 'react';

import type { LocalTime } from '@/domain/dates/instant';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { TimeRow } from '@/ui/forms/TimeRow';
import { ListGroup } from '@/ui/ListGroup';

type TimedReminderRowsProps = ComponentProps<typeof SwitchRow> & {
  timeTitle: string;
  time: LocalTime;
  onChangeTime: (time: LocalTime) => unknown;
};

/** The switch of a daily reminder, followed by its time while `isOn` is true. */
export function TimedReminderRows({
  timeTitle,
  time,
  onChangeTime,
  ...switchProps
}: TimedReminderRowsProps): ReactElement {
  return (
    <ListGroup>
      <SwitchRow {...switchProps} />
      {switchProps.isOn && <TimeRow title={timeTitle} value={time} onChange={onChangeTime} />}
    </ListGroup>
  );
}
