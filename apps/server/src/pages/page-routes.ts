import { readFileSync } from 'node:fs';
import type { FastifyPluginCallback, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { deleteAccountPage } from './delete-account-page';
import { layout, type Language, type Page } from './layout';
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

export type PageSettings = Pick<Settings, 'SUPPORT_EMAIL' | 'GOOGLE_WEB_CLIENT_ID'>;

interface PageRoute {
  Querystring: { lang?: unknown };
}

/** The public pages that the stores require. */
export const pageRoutes: FastifyPluginCallback<{ settings: PageSettings }> = (
  server,
  { settings },
  done,
) => {
  function addPage(path: string, renderPage: (language: Language) => Page): void {
    server.get<PageRoute>(path, (request, reply) => {
      const language = languageOf(request);
      return reply
        .type('text/html; charset=utf-8')
        .headers({ 'Content-Security-Policy': CONTENT_POLICY, Vary: 'Accept-Language' })
        .send(layout(renderPage(language), language, settings.SUPPORT_EMAIL).markup);
    });
  }

  addPage('/privacy', privacyPage);
  addPage('/delete-account', (language) =>
    deleteAccountPage(language, settings.GOOGLE_WEB_CLIENT_ID),
  );
  for (const { name, type, body } of ASSETS) {
    server.get(`/assets/${name}`, (_request, reply) => reply.type(type).send(body));
  }

  done();
};

/** The `lang` parameter, or else the browser's first language. */
function languageOf({ query, headers }: FastifyRequest<PageRoute>): Language {
  if (query.lang === 'tr' || query.lang === 'en') return query.lang;
  return /^tr\b/i.test(headers['accept-language'] ?? 'tr') ? 'tr' : 'en';
}

function readAsset(name: string): string {
  return readFileSync(new URL(`assets/${name}`, import.meta.url), 'utf8');
}
