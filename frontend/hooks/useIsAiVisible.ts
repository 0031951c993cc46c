import { useAppState } from './useStore';

/** False once the user has declined the 16+ declaration. */
export function useIsAiVisible(): boolean {
  return useAppState(({ data }) => data.settings.ageDeclared16 !== false);
}
