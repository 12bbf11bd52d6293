import { nameSchema } from '@tandem/core';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

const DEBOUNCE_MS = 250;

/** Returns typed `text` as a search parameter once typing pauses, or `undefined` when it is blank or invalid. */
export function useSearchTerm(text: string): string | undefined {
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const result = v.safeParse(nameSchema, text === '' ? text : debouncedText);
  return result.success ? result.output : undefined;
}
