import { readFileSync } from 'node:fs';
import type { FastifyPluginCallback, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Settings } from '../settings';
import { deleteAccountPage } from './delete-account-page';
import { homePage } from './home-page';
import { layout, type Language, type Page, type Visit } from './layout';
import { privacyPage } from './privacy-page';
import { stylesheet } from './stylesheet';

const CONTENT_POLICY = [
  "default-src 'self' https://accounts.google.com/gsi/",
  // Google's button styles itself inline.
  "style-src 'self' 'unsafe-inline' https://accounts.google.com/gsi/",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const ASSETS = [
  { name: 'pages.css', type: 'text/css', body: stylesheet },
  { name: 'icon.svg', type: 'image/svg+xml', body: readAsset('icon.svg') },
  { name: 'delete-account.js', type: 'text/javascript', body: readAsset('delete-account.js') },
];

export type PageSettings = Pick<Settings, 'SUPPORT_EMAIL' | 'google'>;

type RenderPage = (visit: Visit) => Page;

const pageQuery = z.object({ lang: z.enum(['tr', 'en']) });

/** The public pages that the stores require. */
export const pageRoutes: FastifyPluginCallback<{ settings: PageSettings }> = (
  server,
  { settings },
  done,
) => {
  const pages: Record<string, RenderPage> = {
    '/': homePage,
    '/privacy': privacyPage,
    '/delete-account': (visit) => deleteAccountPage(visit, settings.google?.GOOGLE_WEB_CLIENT_ID),
  };

  for (const [path, renderPage] of Object.entries(pages)) {
    server.get(path, (_request, reply) => sendPage(reply, renderPage, settings));
  }
  for (const { name, type, body } of ASSETS) {
    server.get(`/assets/${name}`, (_request, reply) => reply.type(type).send(body));
  }

  done();
};

export function sendPage(
  reply: FastifyReply,
  renderPage: RenderPage,
  settings: PageSettings,
): FastifyReply {
  const visit = { language: languageOf(reply.request), root: pathToRoot(reply.request.url) };
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'Content-Security-Policy': CONTENT_POLICY, Vary: 'Accept-Language' })
    .send(layout(renderPage(visit), visit, settings.SUPPORT_EMAIL).markup);
}

function pathToRoot(url: string): string {
  const [path = ''] = url.split('?');
  const folders = path.split('/').slice(1, -1);
  return '../'.repeat(folders.length);
}

/** The `lang` parameter, or else the browser's first language. */
function languageOf({ query, headers }: FastifyRequest): Language {
  const chosen = pageQuery.safeParse(query);
  if (chosen.success) return chosen.data.lang;
  return /^tr\b/i.test(headers['accept-language'] ?? 'tr') ? 'tr' : 'en';
}

function readAsset(name: string): string {
  return readFileSync(new URL(`assets/${name}`, import.meta.url), 'utf8');
}
