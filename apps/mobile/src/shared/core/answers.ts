import { LETTERS, type Letter, type Result } from './question';
import { nameKey } from './text';

/** Matches the `nameKey` of "C", "c)", "(C)", "C-)", "C." or "C şıkkı". "A-" is a blood group. */
const OPTION = /^[([]? ?([a-e]) ?(?:-?\)|\])?(?: şikki| seçeneği)?\.?$/;

/** The option that a saved answer names, or `null` if it is any other answer. */
export function letterOf(answer: string | null): Letter | null {
  const letter = OPTION.exec(nameKey(answer ?? ''))?.[1]?.toUpperCase();
  return LETTERS.find((known) => known === letter) ?? null;
}

/** The result that a chosen option suggests, or `null` if there are no two letters to compare. */
export function resultOfChoice(chosen: Letter | null, answer: string | null): Result | null {
  const correct = letterOf(answer);
  if (chosen === null || correct === null) return null;
  return chosen === correct ? 'solved' : 'unsolved';
}
