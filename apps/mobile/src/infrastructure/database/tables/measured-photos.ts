import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Question } from '@/shared/core/question';

interface Measurement {
  /** `null` if no print was found. */
  textHeight: number | null;
}

/** `null` if the question's present photo has not been measured. */
export async function findMeasurement(
  sql: SqlReader,
  { id, photo }: Question,
): Promise<Measurement | null> {
  const [measurement] = await sql.getAllAsync<Measurement>(
    'SELECT text_height AS textHeight FROM measured_photos WHERE question_id = ? AND photo = ?',
    [id, photo.path],
  );
  return measurement ?? null;
}

export async function writeMeasurement(
  sql: Connection,
  { id, photo }: Question,
  { textHeight }: Measurement,
): Promise<void> {
  await sql.runAsync(
    'REPLACE INTO measured_photos (question_id, photo, text_height) VALUES (?, ?, ?)',
    [id, photo.path, textHeight],
  );
}
