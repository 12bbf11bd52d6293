import { useEffect, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';
import { useFieldScope, type InputRef } from './FieldScopeContext';

export interface InputHandle {
  focus(): void;
}

export interface InputFocusOptions {
  ref?: Ref<InputHandle>;
  onFocus?: () => void;
  onBlur?: () => void;
  /** Handles the return key, which otherwise moves to the next input of the screen or sheet. */
  onSubmitEditing?: () => unknown;
}

interface InputFocus {
  frameRef: RefObject<View | null>;
  inputRef: InputRef;
  isFocused: boolean;
  focusProps: Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onSubmitEditing' | 'enterKeyHint' | 'submitBehavior'>;
}

/** Gives an input its focus state, its return key and its scrolling above the keyboard. */
export function useInputFocus({ ref, onFocus, onBlur, onSubmitEditing }: InputFocusOptions): InputFocus {
  const { inputRefs, addInput, setFocusedField } = useFieldScope();
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => addInput(inputRef), [addInput]);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  const nextInputRef = inputRefs.find((_, index) => inputRefs[index - 1] === inputRef);
  const movesToNextInput = !onSubmitEditing && nextInputRef !== undefined;

  return {
    frameRef,
    inputRef,
    isFocused,
    focusProps: {
      enterKeyHint: movesToNextInput ? 'next' : 'done',
      submitBehavior: movesToNextInput ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (onSubmitEditing ? void onSubmitEditing() : nextInputRef?.current?.focus()),
      onFocus: () => {
        setIsFocused(true);
        setFocusedField(frameRef.current);
        onFocus?.();
      },
      onBlur: () => {
        setIsFocused(false);
        setFocusedField(null);
        onBlur?.();
      },
    },
  };
}
