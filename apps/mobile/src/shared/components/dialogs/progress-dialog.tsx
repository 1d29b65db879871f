import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { IconName } from '../display/icon-names';
import { LinearProgress, type StepCount } from '../display/linear-progress';
import { Text } from '../display/text';
import type { Overlay } from '../overlays/use-overlay';
import { Dialog } from './dialog';

interface Status {
  message: string;
  /** `null` for as long as the work cannot be counted. */
  steps: StepCount | null;
}

interface ProgressDialogProps extends Status {
  overlay: Overlay;
  icon: IconName;
  title: string;
  onCancel?: () => void;
}

export function ProgressDialog({ message, steps, ...dialog }: ProgressDialogProps): ReactNode {
  return (
    <Dialog {...dialog}>
      <RunningStatus message={message} steps={steps} />
    </Dialog>
  );
}

function RunningStatus({ message, steps }: Status): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // A phone that locked itself would pause the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      {steps ? (
        <LinearProgress {...steps} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
      <Text color="textMuted">{message}</Text>
    </>
  );
}
