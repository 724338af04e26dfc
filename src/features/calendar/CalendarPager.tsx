import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { SwipeArea } from '@/ui/SwipeArea';

type PageLink = { label: string; spokenLabel: string };

type CalendarPagerProps = PropsWithChildren<{
  previous: PageLink;
  next: PageLink;
  isTodayVisible: boolean;
  onMove: (step: -1 | 1) => void;
  onShowToday: () => void;
}>;

export function CalendarPager({
  previous,
  next,
  isTodayVisible,
  onMove,
  onShowToday,
  children,
}: CalendarPagerProps): ReactElement {
  const { t } = useLingui();
  return (
    <Card gap={0} style={{ padding: 10, paddingTop: 2 }}>
      <Row justify="space-between" style={{ paddingHorizontal: 4 }}>
        <Button
          {...previous}
          icon={ChevronLeft}
          variant="text"
          tone="neutral"
          size="small"
          onPress={() => onMove(-1)}
        />
        {!isTodayVisible && (
          <Button label={t`Today`} spokenLabel={t`Go to today`} variant="text" size="small" onPress={onShowToday} />
        )}
        <Button
          {...next}
          trailingIcon={ChevronRight}
          variant="text"
          tone="neutral"
          size="small"
          onPress={() => onMove(1)}
        />
      </Row>
      <SwipeArea onSwipe={onMove}>{children}</SwipeArea>
    </Card>
  );
}
