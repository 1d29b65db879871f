import { phrases } from '../phrases';

export const account = phrases(
  {
    title: 'Account',
    signIn: 'Sign in',
    signingIn: 'Signing in',
    optional: 'Signing in is optional',
    purpose: 'An account carries your name and Pro to another phone. It syncs nothing else.',
    staysHere: 'Your questions stay on this device',
    yourAccount: 'Your account',
    withGoogle: 'Signed in with Google',
    withApple: 'Signed in with Apple',
    signOut: 'Sign out',
    signedOut: 'Signed out. Your archive is still here.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteWarning:
      'Your account and its link to Pro are erased from our server for good. Your archive stays on this phone. If you bought Pro, your store can still restore it.',
    deleting: 'Deleting account…',
    deleted: 'Your account was deleted. Your archive is still on this phone.',
    deletedToast: 'Account deleted',
    notDeleted:
      'Your account was not deleted, because the request did not go through. You can try again.',
    deletionUnknown:
      'It is not known yet whether your account was deleted. Ramak will tell you once the server answers.',
    deletionUnconfirmed:
      'Your session ended before the deletion was confirmed, so your account may still exist. Sign in and delete it again.',
    removeAtApple:
      'Your account was deleted. To finish, open your Apple Account in Settings and remove Ramak under Sign in with Apple.',
    unavailable: 'Sign-in is unavailable in this version of Ramak.',
    googleUnavailable: 'Google sign-in is unavailable in this version of Ramak.',
    notSignedIn: 'Sign-in could not be completed. Try again.',
    notVerified: 'Your sign-in could not be verified. Try again.',
    sessionEnded: 'Your session has ended. If your account has Pro, sign in again to get it back.',
    endedToast: 'You were signed out. Profile says why.',
    dismiss: 'Got it',
    linkedElsewhere:
      'This phone’s Pro purchase is linked to another account, so it will not follow this one to your next phone.',
    move: 'Move it to this account',
    moveTitle: 'Move Pro to this account?',
    moveWarning: 'The other account loses this purchase. You can move it once in 30 days.',
    confirmMove: 'Move Pro',
    moved: 'Pro is now linked to this account.',
    movedRecently: 'This purchase was moved in the last 30 days, so it cannot be moved again yet.',
    nothingToMove: 'The store could not confirm this purchase. A refunded one cannot be moved.',
    tooManyTries: 'Too many tries. Wait a minute and try again.',
    refused: 'The server did not accept that. Update Ramak and try again.',

    privacy: 'Privacy',
    archiveTitle: 'Your archive stays with you',
    archiveFacts:
      'Your questions, photos, ink and PDFs are kept only on this device. They leave it only when you share them or export a backup.',
    trackingTitle: 'No tracking',
    trackingFacts:
      'Ramak has no ads, analytics or tracking. Unless you sign in, it never contacts our server.',
    signingInTitle: 'If you sign in',
    signingInFacts:
      'Our server keeps your Google or Apple user ID, your name, the date you joined and your sessions, but not your e-mail address. When you sign in with Google, Google may collect a user ID and your IP address.',
    buyingTitle: 'If you buy Pro',
    buyingFacts:
      'Your phone’s store takes the payment, and we never see your card. If you are signed in, our server links the ID and date of the purchase to your account. If a purchase is refunded, our server keeps its ID and the date of the refund, apart from any account.',
    leavingTitle: 'Deleting your data',
    leavingFacts:
      'Delete account, on the Account screen, erases all that identifies you on our server. Removing the app erases your archive.',
  },
  {
    title: 'Hesap',
    signIn: 'Giriş yap',
    signingIn: 'Giriş yapılıyor',
    optional: 'Giriş yapmak zorunda değilsin',
    purpose: 'Hesap yalnızca adını ve Pro’yu başka bir telefona taşımaya yarar.',
    staysHere: 'Soruların bu telefonda kalır',
    yourAccount: 'Hesabın',
    withGoogle: 'Google ile giriş yaptın',
    withApple: 'Apple ile giriş yaptın',
    signOut: 'Çıkış yap',
    signedOut: 'Çıkış yaptın. Arşivin yerinde duruyor.',
    delete: 'Hesabı sil',
    deleteTitle: 'Hesabın silinsin mi?',
    deleteWarning:
      'Hesabın ve Pro ile bağlantısı sunucumuzdan kalıcı olarak silinir. Arşivin bu telefonda kalır. Pro aldıysan mağazadan yine geri yükleyebilirsin.',
    deleting: 'Hesap siliniyor…',
    deleted: 'Hesabın silindi. Arşivin bu telefonda duruyor.',
    deletedToast: 'Hesap silindi',
    notDeleted: 'İşlem tamamlanamadı, hesabın silinmedi. Yeniden deneyebilirsin.',
    deletionUnknown:
      'Hesabının silinip silinmediği henüz belli değil. Sunucu yanıt verince Ramak haber verecek.',
    deletionUnconfirmed:
      'Silme işlemi doğrulanmadan oturumun kapandı, hesabın hâlâ duruyor olabilir. Giriş yapıp yeniden sil.',
    removeAtApple:
      'Hesabın silindi. Son olarak Ayarlar’da Apple Hesabı’nı aç ve Apple ile Giriş Yap listesinden Ramak’ı kaldır.',
    unavailable: 'Ramak’ın bu sürümünde giriş yapılamıyor.',
    googleUnavailable: 'Ramak’ın bu sürümünde Google ile giriş yapılamıyor.',
    notSignedIn: 'Giriş tamamlanamadı. Yeniden dene.',
    notVerified: 'Girişin doğrulanamadı. Yeniden dene.',
    sessionEnded: 'Oturumun sona erdi. Hesabında Pro varsa yeniden giriş yapınca geri gelir.',
    endedToast: 'Oturumun kapandı. Ayrıntılar Profil’de.',
    dismiss: 'Anladım',
    linkedElsewhere:
      'Bu telefonda aldığın Pro başka bir hesaba bağlı. Bu yüzden yeni telefonuna bu hesapla geçmez.',
    move: 'Bu hesaba taşı',
    moveTitle: 'Pro bu hesaba taşınsın mı?',
    moveWarning: 'Aldığın Pro diğer hesaptan kaldırılır. 30 günde bir taşıyabilirsin.',
    confirmMove: 'Pro’yu taşı',
    moved: 'Pro artık bu hesaba bağlı.',
    movedRecently: 'Bu satın alım son 30 gün içinde taşındığı için henüz yeniden taşınamıyor.',
    nothingToMove: 'Mağaza bu satın alımı doğrulayamadı. İade edilen bir satın alım taşınamaz.',
    tooManyTries: 'Üst üste çok denedin. Bir dakika bekleyip yeniden dene.',
    refused: 'Sunucu bu isteği kabul etmedi. Ramak’ı güncelleyip yeniden dene.',

    privacy: 'Gizlilik',
    archiveTitle: 'Arşivin sende kalır',
    archiveFacts:
      'Soruların, fotoğrafların, yazdıkların ve PDF’lerin yalnızca bu telefonda durur. Sen paylaşmadıkça ya da yedek almadıkça hiçbir yere gitmez.',
    trackingTitle: 'Takip yok',
    trackingFacts:
      'Ramak’ta reklam, kullanım analizi ya da takip yok. Sen giriş yapmadıkça uygulama sunucumuza hiç bağlanmaz.',
    signingInTitle: 'Giriş yaparsan',
    signingInFacts:
      'Sunucumuz Google ya da Apple kullanıcı kimliğini, adını, kayıt tarihini ve oturumlarını saklar; e-posta adresini saklamaz. Google ile giriş yaparsan Google, kullanıcı kimliğini ve IP adresini toplayabilir.',
    buyingTitle: 'Pro alırsan',
    buyingFacts:
      'Ödemeyi telefonunun mağazası alır, kart bilgilerini biz görmeyiz. Giriş yaptıysan sunucumuz satın alım numarasını ve tarihini hesabına bağlar. İade edilen satın alımların numarasını ve iade tarihini ise hesaplardan ayrı saklar.',
    leavingTitle: 'Verilerini silmek',
    leavingFacts:
      'Hesap ekranından hesabını silersen sunucumuzda kim olduğunu gösteren hiçbir şey kalmaz. Uygulamayı kaldırırsan arşivin de silinir.',
  },
);
