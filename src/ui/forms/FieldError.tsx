import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { LeadingIcon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap={6} align="flex-start">
      <LeadingIcon icon={CircleAlert} textVariant="caption" size={17} color="period" />
      <Text variant="caption" color="period" role="alert">
        {message}
      </Text>
    </Row>
  );
}
