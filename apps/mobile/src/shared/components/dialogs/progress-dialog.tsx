import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { StepCount } from '@/shared/core/async/job';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Button } from '../controls/button';
import type { IconName } from '../display/icon-names';
import { LinearProgress } from '../display/linear-progress';
import { Text } from '../display/text';
import type { Overlay } from '../overlays/use-overlay';
import { Dialog } from './dialog';

export interface ProgressOptions {
  icon: IconName;
  title: string;
  message: string;
  /** Takes the place of the message once the last step is done. */
  finalMessage?: string;
}

interface ProgressDialogProps {
  overlay: Overlay;
  options: ProgressOptions;
  /** `null` while the number of steps is unknown. */
  progress: StoreApi<StepCount | null>;
  onCancel?: () => void;
}

export function ProgressDialog({
  overlay,
  options,
  progress,
  onCancel,
}: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const steps = useStore(progress);
  const [isStopping, setIsStopping] = useState(false);
  const { icon, title, message, finalMessage = message } = options;
  // A phone that locked itself would pause the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function cancel(): void {
    setIsStopping(true);
    onCancel?.();
  }

  return (
    <Dialog
      overlay={overlay}
      icon={icon}
      title={isStopping ? t('common.stopping') : title}
      actions={
        onCancel &&
        !isStopping && <Button kind="outline" label={t('common.cancel')} onPress={cancel} />
      }
    >
      {steps ? (
        <LinearProgress {...steps} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
      <Text color="textMuted">{steps && steps.done === steps.total ? finalMessage : message}</Text>
    </Dialog>
  );
}
