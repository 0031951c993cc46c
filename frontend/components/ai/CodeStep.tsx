import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../domain/ai/signIn';
import { useStore } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import { requestSignInCode, signIn } from '../../store/accountActions';
import { Button } from '../Button';
import { StackScreen } from '../StackScreen';
import { showToast } from '../toast';
import { ApiErrorBanner } from './ApiErrorBanner';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { StepIntroduction } from './StepIntroduction';
import { useAbortOnBlur } from './useAbortOnBlur';

type CodeState =
  | { type: 'idle' | 'verifying' | 'resending' }
  | { type: 'invalid'; message: string }
  | { type: 'failed'; error: ApiError };

interface Props {
  email: string;
  onSignedIn: () => void;
  onChangeEmail: () => void;
  onClose: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeEmail, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { createSignal } = useAbortOnBlur();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => store.services.device.getNow());
  const [state, setState] = useState<CodeState>({ type: 'idle' });
  const isBusy = state.type === 'verifying' || state.type === 'resending';

  function showFailure(error: ApiError): void {
    if (error.code === 'invalid_code' || error.code === 'code_expired') {
      setCode('');
      setState({ type: 'invalid', message: t(`ai.errors.${error.code}`) });
    } else setState(error.code === 'cancelled' ? { type: 'idle' } : { type: 'failed', error });
  }

  async function verifyCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) return setState({ type: 'invalid', message: t('ai.signIn.code.incomplete') });
    setState({ type: 'verifying' });
    const result = await signIn(store, { email, code: enteredCode }, createSignal());
    if (result.ok) onSignedIn();
    else showFailure(result.error);
  }

  function changeCode(enteredCode: string): void {
    if (isBusy || enteredCode === code) return;
    setCode(enteredCode);
    setState({ type: 'idle' });
    if (enteredCode.length === CODE_LENGTH) void verifyCode(enteredCode);
  }

  async function resendCode(): Promise<void> {
    setState({ type: 'resending' });
    const result = await requestSignInCode(store, email, createSignal());
    if (!result.ok) return showFailure(result.error);
    setCode('');
    setSentAt(store.services.device.getNow());
    setState({ type: 'idle' });
    showToast({ message: t('ai.signIn.code.resent'), tone: 'success' });
  }

  return (
    <StackScreen
      testID="sign-in"
      title={t('ai.signIn.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('ai.signIn.code.submit')}
          loading={state.type === 'verifying'}
          disabled={state.type === 'resending'}
          onPress={() => void verifyCode(code)}
        />
      }
    >
      {state.type === 'failed' ? (
        <ApiErrorBanner error={state.error} />
      ) : (
        <StepIntroduction
          compact
          icon="email-open"
          title={t('ai.signIn.code.title')}
          message={t('ai.signIn.code.message', { email })}
        />
      )}
      <CodeField value={code} error={state.type === 'invalid' ? state.message : undefined} onChange={changeCode} />
      <ResendButton
        sentAt={sentAt}
        loading={state.type === 'resending'}
        disabled={state.type === 'verifying'}
        onPress={() => void resendCode()}
      />
      <Button variant="text" label={t('ai.signIn.code.changeEmail')} disabled={isBusy} onPress={onChangeEmail} />
    </StackScreen>
  );
}
