import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAiVisible } from '../../hooks/useIsAiVisible';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useAppState, useStore } from '../../hooks/useStore';
import { signOut } from '../../store/accountActions';
import { updateSettings } from '../../store/settingsActions';
import { ConfirmSheet } from '../ConfirmSheet';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { UsageRow } from './UsageRow';
import { useAiGate } from './useAiGate';

/** Premium is not needed: a former subscriber must be able to sign in, to delete the account. */
const SIGN_IN_STEPS = ['age', 'signIn'] as const;

export function AiSettings(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { requireAi } = useAiGate();
  const hasPremium = usePremiumAccess().status === 'active';
  const isAiVisible = useIsAiVisible();
  const hasDeclaredAge = useAppState(({ data }) => data.settings.ageDeclared16 === true);
  const email = useAppState(({ local }) => local.accountEmail);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const isSignedIn = email !== undefined;

  function startSignIn(): void {
    requireAi(() => showToast({ message: t('ai.settings.signedIn'), tone: 'success' }), SIGN_IN_STEPS);
  }

  async function confirmSignOut(): Promise<void> {
    setOpenSheet(null);
    await signOut(store);
    showToast({ message: t('ai.settings.signOut.done') });
  }

  return (
    <Section title={t('ai.settings.title')}>
      <RowGroup>
        {isSignedIn && hasDeclaredAge && hasPremium && <UsageRow />}
        <SwitchRow
          icon="account-check"
          label={t('ai.age.declaration')}
          hint={t(isAiVisible ? 'ai.settings.ageHint' : 'ai.settings.hiddenHint')}
          value={hasDeclaredAge}
          onChange={(ageDeclared16) => updateSettings(store, { ageDeclared16 })}
        />
        {!isSignedIn && isAiVisible && (
          <ValueRow
            icon="login"
            label={t('ai.signIn.title')}
            hint={t('ai.settings.signInHint')}
            onPress={startSignIn}
          />
        )}
        {isSignedIn && (
          <ValueRow
            icon="logout"
            label={t('ai.settings.signOut.label')}
            hint={email}
            trailingIcon={null}
            onPress={() => setOpenSheet('signOut')}
          />
        )}
        {isSignedIn && (
          <ValueRow
            destructive
            icon="account-remove"
            label={t('ai.settings.deletion.label')}
            trailingIcon={null}
            onPress={() => setOpenSheet('deleteAccount')}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        visible={openSheet === 'signOut'}
        title={t('ai.settings.signOut.title')}
        message={t('ai.settings.signOut.message')}
        confirmLabel={t('ai.settings.signOut.label')}
        onConfirm={() => void confirmSignOut()}
        onClose={() => setOpenSheet(null)}
      />
      <DeleteAccountSheet visible={openSheet === 'deleteAccount'} onClose={() => setOpenSheet(null)} />
    </Section>
  );
}
