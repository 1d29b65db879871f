import { aProApp, signedIn } from '@test/support/accounts';
import { describeFailingWrites } from '@test/support/failing-writes';
import { saveIdentity } from '../profile/save-identity';
import { movePurchase } from './move-purchase';
import { endSession } from './session';

async function withPurchaseLinkedElsewhere() {
  const app = await signedIn(await aProApp(), 'apple');
  await endSession(app);
  return [await signedIn(app, 'google')];
}

describeFailingWrites(
  {
    'moving a purchase': movePurchase,
    'typing a name while signed in': (app) => saveIdentity(app, 'Ece', null),
    'signing out': endSession,
  },
  withPurchaseLinkedElsewhere,
);
