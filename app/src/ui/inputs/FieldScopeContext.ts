import { createContext, use, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';

export type InputRef = RefObject<TextInput | null>;

/** Connects the fields of one screen or sheet to its scroll view and to each other. */
interface FieldScope {
  /** In the order in which the inputs mounted. */
  inputRefs: InputRef[];
  /** Returns the function that removes the input. */
  addInput: (inputRef: InputRef) => () => void;
  /** Keeps `frame` visible while the keyboard is open. */
  setFocusedField: (frame: View | null) => void;
}

const NO_SCOPE: FieldScope = { inputRefs: [], addInput: () => () => undefined, setFocusedField: () => undefined };

export const FieldScopeContext = createContext(NO_SCOPE);

export function useFieldScope(): FieldScope {
  return use(FieldScopeContext);
}
