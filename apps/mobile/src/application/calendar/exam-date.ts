import type { Day } from '@/shared/core/days';
import { useProfile } from '../profile/profile';
import { useToday } from './today';

/** `null` if no exam date is set, or if it has passed. */
export function useComingExamDate(): Day | null {
  const today = useToday();
  const { examDate } = useProfile();
  return examDate !== null && examDate >= today ? examDate : null;
}
