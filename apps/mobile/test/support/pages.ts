/** Draws pages of made-up print on plain arrays, for the scanner's tests and benchmark. */
import { boxAround } from '@/shared/core/scan/print/box';
import { inverseOf, transformPoint } from '@/shared/core/scan/transform';

export const EM = 15;
export const BLACK = [20, 20, 20];
export const PENCIL = [125, 125, 125];
export const RED_PEN = [190, 30, 50];
export const WHITE = [255, 255, 255];

const LINE_PITCH_EM = 1.4;
/** A tall letter, a short letter and a space. */
const TEXT = 'loolo olool lolooo oll ';

export function aPage(width, height, color = WHITE) {
  const page = { width, height, data: new Uint8Array(width * height * 4) };
  paint(page, { left: 0, top: 0, right: width, bottom: height }, color);
  return page;
}

export function aBox(left, top, width, height) {
  return { left, top, right: left + width, bottom: top + height };
}

export function paint(page, box, color = BLACK) {
  const [value] = new Uint32Array(Uint8Array.of(...color, 255).buffer);
  const values = new Uint32Array(page.data.buffer);
  for (let y = Math.round(box.top); y < Math.round(box.bottom); y += 1)
    values.fill(
      value,
      y * page.width + Math.round(box.left),
      y * page.width + Math.round(box.right),
    );
  return box;
}

export function outline(page, box, color = BLACK, stroke = 2) {
  paint(page, { ...box, right: box.left + stroke }, color);
  paint(page, { ...box, left: box.right - stroke }, color);
  paint(page, { ...box, bottom: box.top + stroke }, color);
  paint(page, { ...box, top: box.bottom - stroke }, color);
  return box;
}

export function circle(page, x, y, radius, color) {
  for (let angle = 0; angle < 2 * Math.PI; angle += 0.02)
    paint(page, aBox(x + radius * Math.cos(angle), y + radius * Math.sin(angle), 2, 2), color);
}

export function colorAt({ data, width }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** Writes a line of up to `width` whose tall letters reach up to `top`, and returns its box. */
export function writeLine(page, left, top, width, { em = EM, color = BLACK } = {}) {
  const stroke = Math.max(1, Math.floor(em / 10));
  const bottom = top + 0.73 * em;
  const letters = [];
  for (let x = left, index = 0; x + 0.4 * em <= left + width; index += 1) {
    const sign = TEXT[index % TEXT.length];
    const bowl = { left: x, top: bottom - 0.52 * em, right: x + 0.4 * em, bottom };
    if (sign !== ' ') letters.push(outline(page, bowl, color, stroke));
    if (sign === 'l') letters.push(paint(page, { ...bowl, top, right: x + stroke }, color));
    x += (sign === ' ' ? 0.2 : 0.54) * em;
  }
  return boxAround(letters);
}

export function writeLines(page, left, top, width, count, { em = EM, color = BLACK } = {}) {
  const lines = Array.from({ length: count }, (_, index) =>
    writeLine(page, left, top + index * LINE_PITCH_EM * em, width, { em, color }),
  );
  return boxAround(lines);
}

export function writeOptions(page, left, top, width) {
  const options = [0, 1, 2, 3, 4].map((index) =>
    writeLine(page, left + (index * width) / 5, top, 2.2 * EM),
  );
  return boxAround(options);
}

/** Three lines and a row of options, 5.4 em tall, with a number that hangs left of `left`. */
export function writeQuestion(page, left, top, width = 20 * EM) {
  return boxAround([
    writeLine(page, left - 2.2 * EM, top, EM),
    writeLines(page, left, top, width, 3),
    writeOptions(page, left, top + 4.7 * EM, width),
  ]);
}

/** A warm lamp above the page, and a hand's shadow over the bottom left corner. */
function lampWithShadow({ x, y }) {
  const shadow = 0.4 / (1 + Math.exp((x - y + 0.25) * 30));
  const shade = (1 - 0.1 * y) * (1 - shadow);
  return [0.8 * shade, 0.7 * shade, 0.55 * shade];
}

/** `tilt` leads from fractions of the page to fractions of the photo. */
export function photograph(page, tilt, { size = page, lightAt = lampWithShadow } = {}) {
  const { width, height } = size;
  const photo = aPage(width, height);
  const toPage = inverseOf(tilt);
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    const place = {
      x: ((pixel % width) + 0.5) / width,
      y: (Math.floor(pixel / width) + 0.5) / height,
    };
    const { x, y } = transformPoint(toPage, place);
    const color =
      x < 0 || y < 0 || x >= 1 || y >= 1 ? WHITE : colorAt(page, x * page.width, y * page.height);
    const grain = (pixel ** 2 % 7) - 3;
    lightAt(place).forEach((share, channel) => {
      photo.data[pixel * 4 + channel] = color[channel] * share + grain;
    });
  }
  return photo;
}
