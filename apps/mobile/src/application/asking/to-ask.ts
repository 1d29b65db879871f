import { areAllToAsk, updateToAsk } from '@/infrastructure/database/tables/to-ask';
import { useApp, type App } from '../app';
import { useAction, type Action } from '../hooks/use-action';
import { useDatabaseQuery } from '../queries/use-database-query';

export function setToAsk(app: App, ids: number[], isToAsk: boolean): Promise<void> {
  const now = app.clock.now().toISOString();
  return app.database.write((sql) => updateToAsk(sql, ids, isToAsk, now));
}

interface ToAskMark {
  isOn: boolean;
  change: Action<[isOn: boolean]>;
}

/** The To ask mark of these questions, as one switch. */
export function useToAsk(ids: number[]): ToAskMark {
  const app = useApp();
  const { data: isOn = false } = useDatabaseQuery('to ask', areAllToAsk, [ids]);
  const change = useAction('mark To ask', (isToAsk: boolean) => setToAsk(app, ids, isToAsk));
  return { isOn, change };
}
