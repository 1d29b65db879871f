import { html } from '@ramak/html';
import { listItem, topicSection, type Language, type Page } from './layout';

const en = {
  title: 'Delete your account',
  summary: 'You can delete your Ramak account in the app, or here if you signed in with Google.',
  inApp: 'In the app',
  appSteps: ['Open Profile, then Account.', 'Tap Delete account and confirm.'],
  here: 'Without the app',
  signIn: 'Choose the Google account that you used in Ramak. We will ask before deleting anything.',
  confirm: 'Delete the Ramak account of this Google account? This cannot be undone.',
  delete: 'Delete account',
  keep: 'Keep account',
  deleting: 'Deleting…',
  deleted: 'Done. Ramak no longer holds anything about this Google account.',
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
  summary: 'Ramak hesabını uygulamadan, Google ile giriş yaptıysan buradan da silebilirsin.',
  inApp: 'Uygulamadan',
  appSteps: ['Profil’i, ardından Hesap’ı aç.', 'Hesabı sil’e dokun ve onayla.'],
  here: 'Uygulama olmadan',
  signIn: 'Ramak’ta kullandığın Google hesabını seç. Silmeden önce sana soracağız.',
  confirm: 'Bu Google hesabına bağlı Ramak hesabı silinsin mi? Bu işlem geri alınamaz.',
  delete: 'Hesabı sil',
  keep: 'Vazgeç',
  deleting: 'Siliniyor…',
  deleted: 'Tamamlandı. Ramak’ta bu Google hesabına ait hiçbir bilgi kalmadı.',
  failed: 'İşlem tamamlanamadı. Bağlantını kontrol edip tekrar dene.',
  retry: 'Tekrar dene',
  topics: [
    {
      heading: 'Hemen silinenler',
      points: [
        'Kullanıcı kimliğin ve adın.',
        'Tüm cihazlardaki oturumların.',
        'Hesabınla Pro satın alman arasındaki bağlantı.',
      ],
    },
    {
      heading: 'Sende kalanlar',
      points: [
        'Telefonundaki arşivin. Onu da silmek için uygulamayı kaldır.',
        'Pro satın alman. Ödemeyi yaptığın mağaza hesabından geri yükleyebilirsin.',
      ],
    },
  ],
};

/** Its script shows one `data-step` at a time. */
export function deleteAccountPage(language: Language, googleClientId: string): Page {
  const text = { en, tr }[language];
  const startOver = `?lang=${language}`;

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
      <section class="card" aria-live="polite">
        <h2>${text.here}</h2>
        <div data-step="sign-in">
          <p>${text.signIn}</p>
          <div id="google-button" class="actions" data-client-id="${googleClientId}"></div>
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
        <div data-step="failed" hidden>
          <p class="notice danger">${text.failed}</p>
          <div class="actions"><a class="button" href="${startOver}">${text.retry}</a></div>
        </div>
      </section>
      ${text.topics.map(topicSection)}
      <script type="module" src="assets/delete-account.js"></script>
    `,
  };
}
