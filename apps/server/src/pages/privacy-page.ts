import { html } from '@ramak/html';
import { topicSection, type Page, type Visit } from './layout';

const en = {
  title: 'Privacy policy',
  summary: 'Your archive stays on your phone. Ramak has no ads, no analytics and no tracking.',
  topics: [
    {
      heading: 'On your phone',
      points: [
        'Your photos, answers, progress and worksheets are stored only on your device. We never receive them.',
        'They leave it only when you share a file or export a backup.',
        'Ramak uses the camera when you take a photo, and reads only the gallery photos that you choose.',
      ],
    },
    {
      heading: 'If you sign in',
      points: [
        'Signing in is optional. Until you do, the app sends nothing to our server.',
        'We keep the user id from Google or Apple, your name, the date you joined and your open sessions, to recognise you on another phone.',
        'We do not store your e-mail address, and we never see your password.',
        'Our server holds your IP address in memory to limit abuse, and does not save it.',
        'When you sign in with Google, Google may collect a user id and your IP address.',
      ],
    },
    {
      heading: 'If you buy Pro',
      points: [
        'The App Store or Google Play takes the payment. We never see your card.',
        'If you are signed in, we keep the store’s id for the purchase, with its date and when you last moved it, so that Pro follows your account.',
        'The stores tell us about every refund, also if you never signed in. We keep the id of the purchase and the date of the refund, so that it cannot unlock Pro again. This record names no account, and stays after an account is deleted.',
      ],
    },
    {
      heading: 'How long we keep it',
      points: [
        'A session ends when you sign out, or after 180 days without use.',
        'For 30 days after you delete your account, we keep a code for each of its sessions, so that your phones can confirm the deletion. It does not identify you.',
        'We keep the rest until you delete your account. We do not sell it or use it for anything else.',
      ],
    },
  ],
  deleteAccount: 'How to delete your account',
};

const tr: typeof en = {
  title: 'Gizlilik politikası',
  summary: 'Arşivin telefonunda kalır. Ramak’ta reklam, kullanım analizi ve takip yoktur.',
  topics: [
    {
      heading: 'Telefonunda',
      points: [
        'Fotoğrafların, cevapların, ilerlemen ve PDF’lerin yalnızca telefonunda saklanır. Bize hiçbir zaman ulaşmaz.',
        'Bunlar ancak sen bir dosya paylaştığında ya da yedek aldığında telefonundan çıkar.',
        'Ramak kamerayı sen fotoğraf çekerken kullanır, galeriden yalnızca seçtiğin fotoğrafları okur.',
      ],
    },
    {
      heading: 'Giriş yaparsan',
      points: [
        'Giriş yapmak isteğe bağlıdır. Sen giriş yapana kadar uygulama sunucumuza hiçbir şey göndermez.',
        'Seni başka bir telefonda tanıyabilmek için Google ya da Apple’ın verdiği kullanıcı kimliğini, adını, katıldığın tarihi ve açık oturumlarını saklarız.',
        'E-posta adresini saklamayız, şifreni hiçbir zaman görmeyiz.',
        'Sunucumuz kötüye kullanımı sınırlamak için IP adresini bellekte tutar, kaydetmez.',
        'Google ile giriş yaptığında Google, kullanıcı kimliğini ve IP adresini toplayabilir.',
      ],
    },
    {
      heading: 'Pro’yu satın alırsan',
      points: [
        'Ödemeyi App Store ya da Google Play alır. Kart bilgilerini görmeyiz.',
        'Giriş yaptıysan, Pro hesabına bağlı kalsın diye mağazanın satın alım numarasını, satın alım tarihini ve onu en son ne zaman taşıdığını saklarız.',
        'Hiç giriş yapmamış olsan da mağazalar her iadeyi bize bildirir. Pro’yu yeniden açamasın diye satın alım numarasını ve iade tarihini saklarız. Bu kayıtta hesap bilgisi yoktur ve kayıt, hesap silindikten sonra da kalır.',
      ],
    },
    {
      heading: 'Ne kadar saklarız',
      points: [
        'Oturumun, çıkış yaptığında ya da 180 gün kullanılmadığında kapanır.',
        'Hesabını sildikten sonra, telefonların hesabın silindiğini doğrulayabilsin diye her oturum için bir kodu 30 gün saklarız. Bu kod kim olduğunu göstermez.',
        'Diğer bilgileri sen hesabını silene kadar saklarız. Bunları satmayız, başka bir amaçla kullanmayız.',
      ],
    },
  ],
  deleteAccount: 'Hesabını nasıl silersin?',
};

export function privacyPage({ language, root }: Visit): Page {
  const text = { en, tr }[language];

  return {
    title: text.title,
    content: html`
      <p class="notice">${text.summary}</p>
      ${text.topics.map(topicSection)}
      <div class="actions">
        <a class="button" href="${root}delete-account?lang=${language}">${text.deleteAccount}</a>
      </div>
    `,
  };
}
