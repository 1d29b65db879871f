import { useSelection } from '@/application/questions/selection';
import { useToast } from '@/shared/components/overlays/toast';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';

/** Adds questions to the selection, and says so if some did not fit. */
export function usePick(): (ids: number[]) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const pick = useSelection((selection) => selection.pick);

  return (ids) => {
    if (pick(ids)) haptics.picked();
    else toast(t('archive.full', { limit: MAX_WORKSHEET_QUESTIONS }));
  };
}
