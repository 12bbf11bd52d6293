import { CellError, type CellParser } from './Column';
import { toMatchKey } from './toMatchKey';

const SCIENTIFIC_NOTATION = /^-?\d(?:[.,]\d+E[+-]?|E[+-])\d+$/i;

/** Excel has already rounded such a number, so it cannot be converted back. */
export function findScientificNotation(text: string): CellError | undefined {
  return SCIENTIFIC_NOTATION.test(text)
    ? new CellError(
        'is in scientific notation, which has lost digits; format the column as Text and enter the value again',
      )
    : undefined;
}

export function parseText(text: string): string {
  return text.normalize().replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '));
}

/** Accepts `="00123"` and `'00123`, the two ways to keep leading zeros in Excel. */
export function parseIdentifier(text: string): string | CellError {
  return findScientificNotation(text) ?? text.replace(/^="(.*)"$|^'(.*)$/, '$1$2');
}

/** `synonyms` maps other words, such as French ones, to a choice. */
export function createChoiceParser<Choice extends string | boolean>(
  choices: readonly Choice[],
  synonyms: Record<string, Choice> = {},
): (text: string) => Choice | CellError {
  const entries = [...choices.map((choice) => [String(choice), choice] as const), ...Object.entries(synonyms)];
  const choiceByKey = new Map(entries.map(([word, choice]) => [toMatchKey(word), choice]));
  const error = new CellError(`is not one of ${choices.join(', ')}`);
  return (text) => choiceByKey.get(toMatchKey(text)) ?? error;
}

export const parseYesNo = createChoiceParser([true, false], {
  ...{ yes: true, y: true, oui: true, o: true, vrai: true, 1: true },
  ...{ no: false, n: false, non: false, faux: false, 0: false },
});

/** Reads several values from one cell, as in `RRSP TFSA` or `RRSP, TFSA`. */
export function createListParser(parseItem: CellParser): CellParser {
  return (text, format) => {
    const items = text.split(/[\s,;/|+]+/).map((item) => parseItem(item, format));
    return items.find((item) => item instanceof CellError) ?? items;
  };
}
