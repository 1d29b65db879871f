import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { claimJob } from '../database/jobs';
import { saveRefunds } from '../database/refunds';
import { ApiError, refuseAs } from '../errors';
import type { Services } from '../services';

const notificationRequest = z.object({ signedPayload: z.string() });

/** Apple sends its refunds here, and sends one again until it is answered with 200. */
export const appleNotificationRoute: FastifyPluginCallbackZod<Services> = (
  server,
  { database, vendors },
  done,
) => {
  server.post('/notifications/apple', {
    schema: { body: notificationRequest },
    handler: async ({ body }) => {
      if (!vendors.appStore) throw new ApiError('invalid_request');
      const refund = await vendors.appStore
        .readRefund(body.signedPayload)
        .catch(refuseAs('invalid_request'));
      if (refund) await saveRefunds(database, [refund]);
      return {};
    },
  });

  done();
};

/** Play has to be asked for its refunds. One copy of the server does so each hour. */
export async function readPlayRefundsIfDue({ database, vendors }: Services): Promise<void> {
  if (!vendors.playStore || !(await claimJob(database, 'play-refunds', '1 hour'))) return;
  for await (const refunds of vendors.playStore.listRefunds()) await saveRefunds(database, refunds);
}
