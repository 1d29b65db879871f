import { phrases } from '../phrases';

export const backup = phrases(
  { title: 'Backup', export: 'Export backup', import: 'Import backup' },
  { title: 'Yedek', export: 'Yedek al', import: 'Yedekten geri yükle' },
);
