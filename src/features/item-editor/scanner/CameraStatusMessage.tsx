import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/stores/AppProvider';

import type { CameraStatus } from './useCameraAccess';

interface CameraStatusMessageProps {
  status: Exclude<CameraStatus, 'granted'>;
  onRequestAccess: () => void;
}

export function CameraStatusMessage({
  status,
  onRequestAccess,
}: CameraStatusMessageProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const reportFailure = useFailureReporter();
  const action = {
    asking: null,
    requestable: { label: t('scanner.allowCamera'), onPress: onRequestAccess },
    blocked: {
      label: t('common.openSettings'),
      onPress: () => reportFailure(openSystemSettings(), 'systemSettings'),
    },
    unavailable: { label: t('common.retry'), onPress: onRequestAccess },
  }[status];

  return (
    <EmptyState
      icon="camera-outline"
      title={t(`scanner.status.${status}.title`)}
      body={t(`scanner.status.${status}.body`)}
    >
      {action && <Button {...action} />}
    </EmptyState>
  );
}
