import { useState, type ReactNode } from 'react';
import { ProgressDialog } from '@/shared/components/dialogs/progress-dialog';
import type { StepCount } from '@/shared/components/display/linear-progress';
import { useOverlay, type Overlay } from '@/shared/components/overlays/use-overlay';
import { Cancellation, createJob, type Job } from '@/shared/core/async/job';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';

interface JobRunner {
  /** Runs work behind the dialog, and settles once the dialog has left the screen. */
  run: <Value>(
    title: StringKey,
    work: (job: Job) => Promise<Value>,
  ) => Promise<Value | 'cancelled'>;
  /** `cancel` is gone once it has been used. */
  status: { title: StringKey; cancel?: () => void } | null;
  steps: StepCount | null;
  overlay: Overlay;
}

export function useJobRunner(): JobRunner {
  const overlay = useOverlay();
  const [status, setStatus] = useState<JobRunner['status']>(null);
  const [steps, setSteps] = useState<StepCount | null>(null);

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
  const { overlay, status, steps } = runner;
  if (!status) return null;

  return (
    <ProgressDialog
      overlay={overlay}
      icon="archive"
      title={t(status.title)}
      message={t('backup.keepOpen')}
      steps={steps}
      onCancel={status.cancel}
    />
  );
}
