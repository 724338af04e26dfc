import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Button, ButtonRow } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { FontScaleLimitContext } from '@/ui/FontScaleLimitContext';
import { Notice } from '@/ui/Notice';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';

import { type PhotoImportState, usePhotoImport } from './usePhotoImport';

const FAILURE_MESSAGES: Partial<Record<PhotoImportState['status'], MessageDescriptor>> = {
  permissionDenied: msg`Access to the camera or photos is off. You can allow it in your phone’s settings.`,
  cameraUnavailable: msg`The camera isn’t available. You can choose a photo from your library.`,
  unreadable: msg`That photo couldn’t be read. Try again, or choose another one.`,
  saveFailed: msg`The photo isn’t saved yet. Free up some space on your phone, then try again.`,
};

export function PhotoImportControls({ pregnancyId }: { pregnancyId: string }): ReactElement {
  const { t, i18n } = useLingui();
  const { appLifecycle } = useServices();
  const { state, importPhoto, savePhoto } = usePhotoImport(pregnancyId);
  const failureMessage = FAILURE_MESSAGES[state.status];
  const hasUnsavedPhoto = state.status === 'saveFailed';
  useDiscardGuard(hasUnsavedPhoto);
  return (
    <>
      {failureMessage && (
        <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
          <Notice tone="warning" icon={ImageOff} message={i18n._(failureMessage)}>
            {state.status === 'permissionDenied' && (
              <Button
                label={t`Open settings`}
                variant="outline"
                size="small"
                onPress={() => appLifecycle.openSystemSettings()}
              />
            )}
            {hasUnsavedPhoto && (
              <Button label={t`Try again`} variant="outline" size="small" onPress={() => savePhoto(state.photo)} />
            )}
          </Notice>
        </FontScaleLimitContext>
      )}
      <ButtonRow>
        <Button
          label={t`Camera`}
          icon={Camera}
          isBusy={state.status === 'busy'}
          isDisabled={hasUnsavedPhoto}
          onPress={() => importPhoto('camera')}
        />
        <Button
          label={t({ message: 'Library', context: 'photos' })}
          icon={Images}
          variant="soft"
          isBusy={state.status === 'busy'}
          isDisabled={hasUnsavedPhoto}
          onPress={() => importPhoto('library')}
        />
      </ButtonRow>
    </>
  );
}
