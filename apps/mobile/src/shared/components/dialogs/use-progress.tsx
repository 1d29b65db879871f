import { createStore } from 'zustand';
import { Cancellation, createJob, type Job, type StepCount } from '@/shared/core/async/job';
import { useDialogQueue } from './dialog-queue';
import { ProgressDialog, type ProgressOptions } from './progress-dialog';

type Work<Value> = (job: Job) => Promise<Value>;

/** Runs work behind a progress dialog. Each call settles once the dialog has left the screen. */
export interface ProgressRunner {
  run: <Value>(options: ProgressOptions, work: Work<Value>) => Promise<Value>;
  /** Adds a Cancel button, which stops the work at its next checkpoint. */
  runCancellable: <Value>(
    options: ProgressOptions,
    work: Work<Value>,
  ) => Promise<Value | 'cancelled'>;
}

export function useProgress(): ProgressRunner {
  const addDialog = useDialogQueue((queue) => queue.add);

  async function runBehindDialog<Value>(
    options: ProgressOptions,
    work: Work<Value>,
    { canCancel }: { canCancel: boolean },
  ): Promise<Value> {
    const progress = createStore<StepCount | null>(() => null);
    const job = createJob((steps) => progress.setState(steps));
    const close = addDialog((overlay) => (
      <ProgressDialog
        overlay={overlay}
        options={options}
        progress={progress}
        onCancel={canCancel ? job.cancel : undefined}
      />
    ));

    try {
      return await work(job);
    } finally {
      await close();
    }
  }

  return {
    run: (options, work) => runBehindDialog(options, work, { canCancel: false }),
    async runCancellable(options, work) {
      try {
        return await runBehindDialog(options, work, { canCancel: true });
      } catch (error) {
        if (error instanceof Cancellation) return 'cancelled';
        throw error;
      }
    },
  };
}
