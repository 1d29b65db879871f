import { phrases } from '../phrases';

export const choices = phrases(
  {
    subject: 'Find or add a subject',
    topic: 'Find or add a topic',
    source: 'Exam or book, such as “TYT deneme 12”',
    use: 'Use “%{name}”',
  },
  {
    subject: 'Ders ara ya da ekle',
    topic: 'Konu ara ya da ekle',
    source: 'Deneme ya da kitap, örneğin “TYT deneme 12”',
    use: '“%{name}” olsun',
  },
);
