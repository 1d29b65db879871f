import { html, type Html } from '@ramak/html';

export type Language = 'tr' | 'en';

export interface Visit {
  language: Language;
  /** Begins every link. It is relative, since a proxy may serve the pages under any path. */
  root: string;
}

export interface Page {
  title: string;
  content: Html;
}

export interface Topic {
  heading: string;
  points: string[];
}

const TEXTS = {
  tr: { name: 'Türkçe', contact: 'Soruların için bize yaz:' },
  en: { name: 'English', contact: 'Questions? Write to' },
};

export function layout(
  { title, content }: Page,
  { language, root }: Visit,
  supportEmail: string,
): Html {
  const other = language === 'tr' ? 'en' : 'tr';

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Ramak</title>
        <link rel="icon" href="${root}assets/icon.svg" />
        <link rel="stylesheet" href="${root}assets/pages.css" />
      </head>
      <body>
        <header>
          <img src="${root}assets/icon.svg" width="36" height="36" alt="" />
          Ramak
          <a href="?lang=${other}" lang="${other}">${TEXTS[other].name}</a>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <p>${TEXTS[language].contact} <a href="mailto:${supportEmail}">${supportEmail}</a></p>
        </footer>
      </body>
    </html>`;
}

export function topicSection({ heading, points }: Topic): Html {
  return html`<section>
    <h2>${heading}</h2>
    <ul>
      ${points.map(listItem)}
    </ul>
  </section>`;
}

export function listItem(text: string): Html {
  return html`<li>${text}</li>`;
}
