import type { Attempt } from '../core/question';
import type { Translate } from './translate';

function twoDigits(number: number): string {
  return String(number).padStart(2, '0');
}

/** "1:42", or "1:02:05" from an hour on. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = twoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** An attempt's time beside that of the latest earlier one that was timed: "1:42, last time 3:10". */
export function describeTime(seconds: number, earlier: Attempt[], t: Translate): string {
  const time = formatDuration(seconds);
  const last = earlier.flatMap((attempt) => attempt.seconds ?? []).at(-1);
  return last === undefined
    ? time
    : t('question.timeAndLast', { time, last: formatDuration(last) });
}
