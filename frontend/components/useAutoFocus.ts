import { createContext, use, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** False while the enclosing native window cannot open the keyboard yet. */
export const WindowReadyContext = createContext(true);

/**
 * Returns the `autoFocus` to give the input. An input that mounts before its window is ready would take the focus
 * without a keyboard, so it gets false and is focused when the window becomes ready.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const isWindowReady = use(WindowReadyContext);
  const [isDeferred] = useState(autoFocus && !isWindowReady);

  useEffect(() => {
    if (isDeferred && isWindowReady) inputRef.current?.focus();
  }, [inputRef, isDeferred, isWindowReady]);

  return autoFocus && !isDeferred;
}
