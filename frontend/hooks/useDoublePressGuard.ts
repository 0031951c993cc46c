import { useEffect, useRef } from 'react';

export const DOUBLE_PRESS_MS = 400;

/** Returns a function that runs `action` unless it ran another within the last `DOUBLE_PRESS_MS`. */
export function useDoublePressGuard(): (action: () => void) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return (action) => {
    if (timerRef.current !== undefined) return;
    timerRef.current = setTimeout(() => (timerRef.current = undefined), DOUBLE_PRESS_MS);
    action();
  };
}
