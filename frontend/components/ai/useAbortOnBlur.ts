import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

interface Abortable {
  /** Aborts the previous signal and returns a new one. */
  createSignal: () => AbortSignal;
  abortTask: () => void;
}

/** For one task at a time, which is aborted when the user leaves the screen. */
export function useAbortOnBlur(): Abortable {
  const controllerRef = useRef<AbortController>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  const createSignal = useCallback(() => {
    abortTask();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }, [abortTask]);

  useFocusEffect(useCallback(() => abortTask, [abortTask]));

  return { createSignal, abortTask };
}
