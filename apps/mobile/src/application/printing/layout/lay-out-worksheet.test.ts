import { WORKSHEET_LAYOUTS } from '@/shared/core/worksheet';
import { seededRandom } from '@test/support/random';
import { layOutWorksheet, placedQuestions, tooSmallNumbers } from './lay-out-worksheet';
import { bodyHeight, bodyTop, PAGE } from './page';

/** A question that is this many text heights wide and high. */
function sized(width, height, textHeight = 20) {
  const photo = { width: width * textHeight, height: height * textHeight, textHeight };
  return { photo, correctAnswer: 'C' };
}

const SHORT = sized(24, 6);
const USUAL = sized(26, 14);
const TALL = sized(22, 45);
const WIDE = sized(46, 10);
const WHOLE_PAGE = sized(75, 110);

const textSizes = (pages) => placedQuestions(pages).map(({ textSize }) => textSize.toFixed(1));
const sides = (pages) =>
  placedQuestions(pages).map(({ photoBox }) => (photoBox.x === 0 ? 'left' : 'right'));
const questionsPerPage = (pages) => pages.questionPages.map(({ questions }) => questions.length);

describe('two a page', () => {
  const layOut = (...questions) => layOutWorksheet(questions, 'twoPerPage');

  test('an odd last question has a page to itself', () => {
    expect(questionsPerPage(layOut(SHORT, TALL, WIDE, USUAL, SHORT))).toEqual([2, 2, 1]);
  });

  test('30 questions take 16 pages with the key', () => {
    expect(layOut(...Array(30).fill(USUAL)).pageCount).toBe(16);
  });

  test('a close-up prints at the same text size as a distant shot', () => {
    expect(textSizes(layOut(sized(24, 6, 64), sized(26, 14, 15)))).toEqual(['11.0', '11.0']);
  });

  test('two tall questions stand side by side', () => {
    expect(sides(layOut(TALL, TALL))).toEqual(['left', 'right']);
  });

  test('two upright camera photos stand side by side on a later page too', () => {
    const upright = sized(30, 40);

    expect(sides(layOut(SHORT, SHORT, upright, upright)).slice(2)).toEqual(['left', 'right']);
  });

  test('a long question takes the room that a short one leaves', () => {
    expect(textSizes(layOut(sized(40, 45), SHORT))).toEqual(['11.0', '11.0']);
  });

  test('a tall question keeps its size beside a whole page', () => {
    expect(textSizes(layOut(sized(80, 90), TALL))[1]).toBe('11.0');
  });

  test('a short question keeps its size beside one that has to shrink', () => {
    expect(textSizes(layOut(WHOLE_PAGE, SHORT))[1]).toBe('11.0');
  });
});

describe('the booklet', () => {
  const layOut = (...questions) => layOutWorksheet(questions, 'booklet');

  test('runs down the left column before the right', () => {
    expect(sides(layOut(USUAL, USUAL, USUAL))).toEqual(['left', 'left', 'right']);
  });

  test('sets 30 usual questions on five pages', () => {
    expect(questionsPerPage(layOut(...Array(30).fill(USUAL)))).toEqual([6, 6, 6, 6, 6]);
  });

  test('has one text size', () => {
    expect(textSizes(layOut(SHORT, USUAL, TALL, WIDE))).toEqual(Array(4).fill('9.5'));
  });

  test('starts its columns again under a wide question', () => {
    expect(sides(layOut(SHORT, SHORT, WIDE, SHORT, SHORT)).join(' ')).toBe(
      'left right left left right',
    );
  });

  test('moves a question to the next page rather than shrink it into what is left', () => {
    expect(questionsPerPage(layOut(WIDE, WIDE, WIDE, TALL))).toEqual([3, 1]);
  });
});

describe.each(WORKSHEET_LAYOUTS)('the layout %s', (layout) => {
  const randomWorksheets = Array.from({ length: 60 }, (_, index) => {
    const { below } = seededRandom(index);
    const questions = Array.from({ length: index + 1 }, () =>
      sized(1 + below(60), 1 + below(1 + below(150))),
    );
    return layOutWorksheet(questions, layout);
  });
  const boxesOn = ({ questions }) => questions.flatMap((one) => [one.numberBox, one.photoBox]);

  test('names a question that would print too small', () => {
    expect(tooSmallNumbers(layOutWorksheet([USUAL, WHOLE_PAGE, SHORT], layout))).toEqual([2]);
  });

  test('names a question whose text would be just under 8 pt', () => {
    expect(tooSmallNumbers(layOutWorksheet([sized(PAGE.width / 7.9, 10)], layout))).toEqual([1]);
  });

  test('gives a photo without print at least a column', () => {
    const figure = { photo: { width: 720, height: 1600, textHeight: null }, correctAnswer: null };

    const [{ photoBox }] = placedQuestions(layOutWorksheet([figure], layout));

    expect(photoBox.width).toBeGreaterThan(250);
  });

  test('places every question once, in order', () => {
    randomWorksheets.forEach((pages, index) => {
      const numbers = Array.from({ length: index + 1 }, (_, before) => before + 1);
      expect(placedQuestions(pages).map(({ number }) => number)).toEqual(numbers);
    });
  });

  test('leaves no page empty', () => {
    expect(randomWorksheets.flatMap(questionsPerPage)).not.toContain(0);
  });

  test('keeps every question within the body of its page', () => {
    const isOutside = ({ x, y, width, height }, index) =>
      y < bodyTop(index) ||
      y + height > bodyTop(index) + bodyHeight(index) ||
      Math.round(x + width) > PAGE.width;

    const outside = randomWorksheets.flatMap(({ questionPages }) =>
      questionPages.flatMap((page, index) => boxesOn(page).filter((box) => isOutside(box, index))),
    );

    expect(outside).toEqual([]);
  });

  test('lets nothing overlap a question', () => {
    const overlap = (one, other) =>
      one !== other &&
      one.x < other.x + other.width &&
      other.x < one.x + one.width &&
      one.y < other.y + other.height &&
      other.y < one.y + one.height;

    const overlapped = randomWorksheets
      .flatMap(({ questionPages }) => questionPages)
      .flatMap((page) => {
        const everything = [...boxesOn(page), ...page.lines];
        return boxesOn(page).filter((box) => everything.some((other) => overlap(box, other)));
      });

    expect(overlapped).toEqual([]);
  });
});
