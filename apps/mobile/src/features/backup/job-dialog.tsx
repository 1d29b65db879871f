import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Dialog } from '@/shared/components/dialog';
import { Meter, type Steps } from '@/shared/components/meter';
import { Text } from '@/shared/components/text';
import { useOverlay, type Overlay } from '@/shared/components/use-overlay';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { Cancellation, createJob, type Job } from './job';

interface JobRunner {
  /** Runs work behind the dialog, and settles once the dialog has left the screen. */
  run: <Value>(
    title: StringKey,
    work: (job: Job) => Promise<Value>,
  ) => Promise<Value | 'cancelled'>;
  /** `cancel` is gone once it has been used. */
  status: { title: StringKey; cancel?: () => void } | null;
  steps: Steps | null;
  overlay: Overlay;
}

export function useJobRunner(): JobRunner {
  const overlay = useOverlay();
  const [status, setStatus] = useState<JobRunner['status']>(null);
  const [steps, setSteps] = useState<Steps | null>(null);

  const run: JobRunner['run'] = async (title, work) => {
    const job = createJob(setSteps);

    function cancel(): void {
      job.cancel();
      setStatus({ title: 'backup.stopping' });
    }

    setStatus({ title, cancel });
    setSteps(null);
    overlay.open();
    try {
      return await work(job);
    } catch (error) {
      if (error instanceof Cancellation) return 'cancelled';
      throw error;
    } finally {
      await overlay.close();
    }
  };

  return { run, status, steps, overlay };
}

export function JobDialog({ runner }: { runner: JobRunner }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { overlay, status, steps } = runner;
  if (!status) return null;

  return (
    <Dialog overlay={overlay} icon="archive" title={t(status.title)} onCancel={status.cancel}>
      {steps ? (
        <Meter {...steps} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
      <KeepOpenNote />
    </Dialog>
  );
}

/** A year of photos can outlast the screen's timeout, and a locked phone would pause the job. */
function KeepOpenNote(): ReactNode {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Text color="textMuted">{t('backup.keepOpen')}</Text>;
}
