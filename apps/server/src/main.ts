/** `npm start`: the server with the real Google and Apple. */
import { serve } from './serve';
import { createServer } from './server';
import { readSettings, settingsSchema } from './settings';
import { exitOnStartFailure } from './start-failure';
import { createVendors, VENDOR_TRUST } from './vendors';

try {
  const settings = readSettings(settingsSchema, process.env);
  const server = await createServer(settings, createVendors(settings, VENDOR_TRUST));
  await serve(server, settings.PORT);
} catch (error) {
  exitOnStartFailure(error);
}
