import {
  deleteDraftRecords,
  deleteDraftRow,
  updateDraftOrder,
  upsertDraft,
  upsertDraftRecords,
} from '@/infrastructure/database/tables/drafts';
import { logAs } from '@/infrastructure/ports/error-log';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import type { DraftFields, DraftKind } from '@/shared/core/draft/draft';
import type { DraftRecord } from '@/shared/core/draft/records';
import type { App } from '../app';

/** Keeps the database in step with an open draft. Changes made together share one transaction. */
export interface DraftWriter {
  onFieldsChange: () => void;
  onRecordChange: (id: number, record: DraftRecord | null) => void;
  /** Resolves once every change so far is stored. */
  flush: () => Promise<void>;
  /** Runs the draft's last write. Unless that fails, no change is stored after it. */
  stopAfter: (lastWrite: () => Promise<void>) => Promise<void>;
  /** Stores every change so far, and none after them. */
  stop: () => Promise<void>;
}

interface DraftSource {
  fields: () => DraftFields;
  records: () => DraftRecord[];
}

export function createDraftWriter(app: App, kind: DraftKind, source: DraftSource): DraftWriter {
  const enqueue = createSerialQueue();
  const changedRecords = new Map<number, DraftRecord | null>();
  /** `null` at first and after a failed write. The next write then replaces the whole draft. */
  let storedFields: DraftFields | null = null;
  let isScheduled = false;
  let isStopped = false;

  async function write(): Promise<void> {
    isScheduled = false;
    const before = storedFields;
    const fields = source.fields();
    if (isStopped || (fields === before && changedRecords.size === 0)) return;

    const changes = [...changedRecords];
    const records = before ? changes.flatMap(([, record]) => record ?? []) : source.records();
    const removedIds = changes.filter(([, record]) => record === null).map(([id]) => id);
    changedRecords.clear();
    storedFields = null;

    await app.database.write(async (sql) => {
      if (!before) await deleteDraftRow(sql, kind);
      await upsertDraft(sql, fields);
      if (fields.questionIds !== before?.questionIds)
        await updateDraftOrder(sql, kind, fields.questionIds);
      await upsertDraftRecords(sql, kind, records);
      await deleteDraftRecords(sql, kind, removedIds);
    });
    storedFields = fields;
  }

  function scheduleWrite(): void {
    if (isScheduled) return;
    isScheduled = true;
    enqueue(write).catch(logAs(app.errorLog, 'store draft'));
  }

  function stopAfter(lastWrite: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      await lastWrite();
      isStopped = true;
    });
  }

  return {
    onFieldsChange: scheduleWrite,
    onRecordChange(id, record) {
      changedRecords.set(id, record);
      scheduleWrite();
    },
    flush: () => enqueue(write),
    stopAfter,
    stop: () => stopAfter(write),
  };
}
