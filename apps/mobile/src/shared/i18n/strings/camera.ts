import { phrases } from '../phrases';

export const camera = phrases(
  {
    shutter: 'Take photo',
    torch: 'Torch',
    done: 'Done (%{count})',
    deniedTitle: 'The camera is off for Ramak',
    denied: 'Allow the camera in Settings to photograph questions. Your photos stay on this phone.',
    brokenTitle: 'The camera did not start',
    broken: 'Another app may be using it.',
    notTaken: 'That photo could not be taken. Try again.',
    chooseFromGallery: 'Choose from gallery',
  },
  {
    shutter: 'Fotoğraf çek',
    torch: 'Flaş',
    done: 'Bitti (%{count})',
    deniedTitle: 'Kamera izni kapalı',
    denied: 'Fotoğraf çekmek için Ayarlar’dan kameraya izin ver. Fotoğrafların bu telefonda kalır.',
    brokenTitle: 'Kamera açılamadı',
    broken: 'Başka bir uygulama kullanıyor olabilir.',
    notTaken: 'Fotoğraf çekilemedi. Yeniden dene.',
    chooseFromGallery: 'Galeriden seç',
  },
);
