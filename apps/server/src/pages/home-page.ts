import { html, type Html } from '@ramak/html';
import type { Page, Visit } from './layout';

const en = {
  title: 'Learn from your mistakes',
  summary:
    'Ramak is a phone app for students. Photograph the questions that you got wrong, and solve them again when they are due. Your archive stays on your phone.',
  notFound: 'Page not found',
  notFoundHint: 'There is no page at this address. You may be looking for one of these.',
  privacy: 'Privacy policy',
  deleteAccount: 'Delete your account',
};

const tr: typeof en = {
  title: 'Yanlışlarından öğren',
  summary:
    'Ramak, öğrenciler için bir telefon uygulaması. Yanlış yaptığın soruların fotoğrafını çek, günü gelince yeniden çöz. Arşivin telefonunda kalır.',
  notFound: 'Sayfa bulunamadı',
  notFoundHint: 'Bu adreste bir sayfa yok. Aradığın bunlardan biri olabilir.',
  privacy: 'Gizlilik politikası',
  deleteAccount: 'Hesabını sil',
};

export function homePage(visit: Visit): Page {
  const { title, summary } = { en, tr }[visit.language];
  return { title, content: withLinks(summary, visit) };
}

export function notFoundPage(visit: Visit): Page {
  const { notFound, notFoundHint } = { en, tr }[visit.language];
  return { title: notFound, content: withLinks(notFoundHint, visit) };
}

function withLinks(paragraph: string, { language, root }: Visit): Html {
  const text = { en, tr }[language];
  return html`
    <p>${paragraph}</p>
    <div class="actions">
      <a class="button" href="${root}privacy?lang=${language}">${text.privacy}</a>
      <a class="button" href="${root}delete-account?lang=${language}">${text.deleteAccount}</a>
    </div>
  `;
}
