import { html, type Html } from '@ramak/html';
import { listItem, topicSection, type Page, type Visit } from './layout';

const en = {
  title: 'Delete your account',
  summary: 'You can delete your Ramak account at any time.',
  inApp: 'In the app',
  appSteps: ['Open Profile, then Account.', 'Tap Delete account and confirm.'],
  here: 'Without the app',
  signIn: 'Choose the Google account that you used in Ramak. We will ask before deleting anything.',
  confirm: 'Delete the Ramak account of this Google account? This cannot be undone.',
  delete: 'Delete account',
  keep: 'Keep account',
  deleting: 'Deleting…',
  deleted: 'Done. The Ramak account of this Google account was deleted.',
  notFound:
    'No Ramak account was found for this Google account, so nothing was deleted. You may have used another one, or signed in with Apple.',
  chooseAnother: 'Choose another account',
  failed: 'That did not go through. Check your connection and try again.',
  retry: 'Try again',
  topics: [
    {
      heading: 'What is deleted at once',
      points: [
        'Your user id and name.',
        'Your sessions on every device.',
        'The link between your account and your Pro purchase.',
      ],
    },
    {
      heading: 'What stays with you',
      points: [
        'The archive on your phone. To erase it, remove the app.',
        'Your Pro purchase. You can restore it from the store account that paid for it.',
      ],
    },
  ],
};

const tr: typeof en = {
  title: 'Hesabını sil',
  summary: 'Ramak hesabını istediğin zaman silebilirsin.',
  inApp: 'Uygulamadan',
  appSteps: ['Profil’i, ardından Hesap’ı aç.', 'Hesabı sil’e dokun ve onayla.'],
  here: 'Uygulama olmadan',
  signIn: 'Ramak’ta kullandığın Google hesabını seç. Silmeden önce sana soracağız.',
  confirm: 'Bu Google hesabına bağlı Ramak hesabı silinsin mi? Bu işlem geri alınamaz.',
  delete: 'Hesabı sil',
  keep: 'Vazgeç',
  deleting: 'Siliniyor…',
  deleted: 'Tamamlandı. Bu Google hesabına bağlı Ramak hesabı silindi.',
  notFound:
    'Bu Google hesabına bağlı bir Ramak hesabı bulunamadı, hiçbir şey silinmedi. Başka bir Google hesabıyla ya da Apple ile giriş yapmış olabilirsin.',
  chooseAnother: 'Başka hesap seç',
  failed: 'İşlem tamamlanamadı. Bağlantını kontrol edip yeniden dene.',
  retry: 'Yeniden dene',
  topics: [
    {
      heading: 'Hemen silinenler',
      points: [
        'Kullanıcı kimliğin ve adın.',
        'Tüm cihazlardaki oturumların.',
        'Hesabınla aldığın Pro arasındaki bağlantı.',
      ],
    },
    {
      heading: 'Sende kalanlar',
      points: [
        'Telefonundaki arşivin. Onu da silmek için uygulamayı kaldır.',
        'Aldığın Pro. Ödemeyi yaptığın mağaza hesabından geri yükleyebilirsin.',
      ],
    },
  ],
};

export function deleteAccountPage(visit: Visit, googleClientId: string | undefined): Page {
  const text = { en, tr }[visit.language];

  return {
    title: text.title,
    content: html`
      <p>${text.summary}</p>
      <section class="card">
        <h2>${text.inApp}</h2>
        <ol>
          ${text.appSteps.map(listItem)}
        </ol>
      </section>
      ${googleClientId ? googleSection(visit, googleClientId) : ''}
      ${text.topics.map(topicSection)}
    `,
  };
}

/** Its script shows one `data-step` at a time. */
function googleSection({ language, root }: Visit, clientId: string): Html {
  const text = { en, tr }[language];
  const startOver = `?lang=${language}`;

  return html`
    <section class="card" aria-live="polite">
      <h2>${text.here}</h2>
      <p id="chosen-account" hidden></p>
      <div data-step="sign-in">
        <p>${text.signIn}</p>
        <div id="google-button" class="actions" data-client-id="${clientId}"></div>
      </div>
      <div data-step="confirm" hidden>
        <p>${text.confirm}</p>
        <div class="actions">
          <a class="button" href="${startOver}">${text.keep}</a>
          <button id="delete-button" class="button danger">${text.delete}</button>
        </div>
      </div>
      <p data-step="deleting" hidden>${text.deleting}</p>
      <p data-step="deleted" class="notice" hidden>${text.deleted}</p>
      <div data-step="not-found" hidden>
        <p class="notice danger">${text.notFound}</p>
        <div class="actions"><a class="button" href="${startOver}">${text.chooseAnother}</a></div>
      </div>
      <div data-step="failed" hidden>
        <p class="notice danger">${text.failed}</p>
        <div class="actions"><a class="button" href="${startOver}">${text.retry}</a></div>
      </div>
    </section>
    <script type="module" src="${root}assets/delete-account.js"></script>
  `;
}
