const DEEP_ARRAY: unknown = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
const MALFORMED_NUMBERS = [-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, null];

interface Variant<Input> {
  /** The field's dot path and its value. */
  description: string;
  input: Input;
}

function listMalformedTexts(text: string): unknown[] {
  const texts = [`${text.slice(0, 1)}\0${text.slice(1)}`, `${text}\ud800`, '9'.repeat(5000), null];
  if (/^\d{4}-\d\d-\d\d/.test(text)) {
    return [...texts, ...['0000-01-01', '9999-12-31', '2026-02-30'].map((date) => date + text.slice(10))];
  }
  return /^[\d.]+$/.test(text) ? [...texts, '-1', '2147483648', '1e308'] : texts;
}

function listReplacements(value: unknown): unknown[] {
  if (typeof value === 'string') {
    return listMalformedTexts(value);
  }
  if (typeof value === 'number') {
    return MALFORMED_NUMBERS;
  }
  // An empty list, a repeated item, and an item of another type.
  return Array.isArray(value) ? [[], [value, value].flat(), [null]] : ['\0', null, DEEP_ARRAY];
}

function listFieldVariants(record: object, pathPrefix: string): Variant<object>[] {
  return Object.entries(record).flatMap(([name, field]) =>
    listVariants(field, pathPrefix + name).map((variant) => ({
      ...variant,
      input: { ...record, [name]: variant.input },
    })),
  );
}

/** Of an array, only the first item is varied. */
function listVariants(value: unknown, path: string): Variant<unknown>[] {
  const replacedValues = listReplacements(value).map((input) => ({
    description: `${path} = ${JSON.stringify(input).slice(0, 40)}`,
    input,
  }));
  if (Array.isArray(value)) {
    const items: unknown[] = value;
    const firstItems = items.slice(0, 1).flatMap((item) => listVariants(item, `${path}.0`));
    return [...replacedValues, ...firstItems.map((item) => ({ ...item, input: [item.input, ...items.slice(1)] }))];
  }
  return value instanceof Object ? [...replacedValues, ...listFieldVariants(value, `${path}.`)] : replacedValues;
}

/** Returns copies of a request's `input` in which one field, at any depth, has a malformed value. */
export function listMalformedInputs(input: object): Variant<object>[] {
  return listFieldVariants(input, '').filter(({ description }) => /^\w+\./.test(description));
}
