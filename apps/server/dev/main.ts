/**
 * The server of `npm run dev`, with stand-ins for Google and Apple.
 * Its arguments are the port, then the origins of the browser preview.
 */
import { serve } from '../src/serve';
import { exitOnStartFailure } from '../src/start-failure';
import { createDevServer } from './dev-server';

const [port, ...previewOrigins] = process.argv.slice(2);

try {
  const server = await createDevServer(process.env, previewOrigins);
  await serve(server, Number(port));
  process.send?.('listening');
} catch (error) {
  exitOnStartFailure(error);
}
