import { requestSignInCode, signIn } from '../../store/accountActions';
import type { AppStore } from '../../store/AppStore';
import { updateSettings } from '../../store/settingsActions';
import { TEST_CODE } from './inMemoryServer';

export const TEST_EMAIL = 'alice@example.com';

/** Declares the age and signs in. It works only against the in-memory server. */
export async function signInTestAccount(store: AppStore): Promise<void> {
  updateSettings(store, { ageDeclared16: true });
  await requestSignInCode(store, TEST_EMAIL);
  const result = await signIn(store, { email: TEST_EMAIL, code: TEST_CODE });
  if (!result.ok) throw new Error(`Signing in as ${TEST_EMAIL} failed with ${result.error.code}`);
}
