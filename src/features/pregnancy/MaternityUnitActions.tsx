import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button, IconButton } from '@/ui/Button';
import { useDialog } from '@/ui/dialogs/useDialog';
import { Column, Row } from '@/ui/layout';
import { CallButton } from '@/ui/pregnancy/CallButton';
import { Text } from '@/ui/Text';

import { PhoneNumberSheet } from './PhoneNumberSheet';

export function MaternityUnitActions({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useLingui();
  const showDialog = useDialog();
  const saveChanges = useSaveChanges();
  const { phoneNumber } = pregnancy;

  async function editPhoneNumber(): Promise<void> {
    const text = await showDialog<string>((closeDialog) => (
      <PhoneNumberSheet initialText={phoneNumber ?? ''} onSubmit={closeDialog} />
    ));
    if (text !== undefined) {
      await saveChanges([putRecord('pregnancies', { ...pregnancy, phoneNumber: text || undefined })]);
    }
  }

  if (phoneNumber === undefined) {
    return (
      <Button
        label={t`Add your maternity unit’s number`}
        icon={Phone}
        variant="soft"
        size="small"
        onPress={editPhoneNumber}
      />
    );
  }
  return (
    <>
      <Text variant="captionStrong" color="textMuted">{t`Your maternity unit`}</Text>
      <Row gap={8}>
        <Column isFlexible>
          <CallButton phoneNumber={phoneNumber} />
        </Column>
        <IconButton label={t`Change the number`} icon={Pencil} variant="soft" onPress={editPhoneNumber} />
      </Row>
    </>
  );
}
