import { router } from 'expo-router';
import { useToast } from '@/shared/components/overlays/toast';
import { translators } from '@/shared/i18n/translate';
import { useImport, type Import } from './use-import';

/** An import that ends on Home, for a screen that has no place for the result. */
export function useImportToHome(): Import {
  const showToast = useToast();

  return useImport(({ archive }) => {
    const t = translators[archive.profile.language];
    showToast(t('backup.importedCount', { count: archive.questions.length }));
    router.dismissTo('/');
  });
}
