import { phrases } from '../phrases';

export const guide = phrases(
  {
    skip: 'Skip',
    next: 'Next',
    page: 'Card %{number} of %{total}',
    addTitle: 'So close? Snap it.',
    addText: 'Photograph each question you got wrong or left blank. It all stays on your phone.',
    reviewTitle: 'It comes back',
    reviewText: 'Each question returns on its day until you solve it, and once more to check.',
    penTitle: 'Solve on screen',
    penText: 'Write over the question with one finger, and zoom with two.',
    printTitle: 'Or on paper',
    printText: 'Turn any questions into an A4 worksheet with its own answer key.',
  },
  {
    skip: 'Atla',
    next: 'İleri',
    page: 'Kart %{number}, toplam %{total}',
    addTitle: 'Ramak mı kaldı?',
    addText:
      'Yanlış yaptığın ya da boş bıraktığın sorunun fotoğrafını çek. Fotoğraflar telefonunda kalır.',
    reviewTitle: 'Günü gelince çöz',
    reviewText: 'Her soru, çözene kadar karşına çıkar. Sonra bir kez de kontrol edersin.',
    penTitle: 'Ekranda çöz',
    penText: 'Sorunun üstüne tek parmakla yaz, iki parmakla yakınlaştır.',
    printTitle: 'İstersen kâğıtta',
    printText: 'Seçtiğin sorulardan cevap anahtarlı bir PDF oluştur, yazdırıp çöz.',
  },
);
