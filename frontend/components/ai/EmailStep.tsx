import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { emailFormSchema } from '../../domain/ai/signIn';
import { useStore } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import { requestSignInCode } from '../../store/accountActions';
import { Button } from '../Button';
import { createSchemaResolver } from '../createSchemaResolver';
import { Note } from '../Note';
import { StackScreen } from '../StackScreen';
import { TextField } from '../TextField';
import { ApiErrorBanner } from './ApiErrorBanner';
import { StepIntroduction } from './StepIntroduction';
import { useAbortOnBlur } from './useAbortOnBlur';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onClose: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { createSignal } = useAbortOnBlur();
  const [apiError, setApiError] = useState<ApiError | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createSchemaResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const requestCode = handleSubmit(async ({ email }) => {
    setApiError(null);
    const result = await requestSignInCode(store, email, createSignal());
    if (result.ok) onCodeSent(email);
    else if (result.error.code === 'invalid_request') setError('email', { type: 'server' }, { shouldFocus: true });
    else if (result.error.code !== 'cancelled') setApiError(result.error);
  });

  function submitForm(): void {
    if (!formState.isSubmitting) void requestCode();
  }

  return (
    <StackScreen
      testID="sign-in"
      title={t('ai.signIn.title')}
      onClose={onClose}
      footer={<Button label={t('ai.signIn.email.submit')} loading={formState.isSubmitting} onPress={submitForm} />}
    >
      {apiError ? (
        <ApiErrorBanner error={apiError} />
      ) : (
        <StepIntroduction
          compact
          icon="email"
          title={t('ai.signIn.email.title')}
          message={t('ai.signIn.email.message')}
        />
      )}
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            autoFocus
            label={t('ai.signIn.email.label')}
            error={fieldState.invalid ? t('ai.signIn.email.invalid') : undefined}
            value={field.value}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <Note icon="shield-check" message={t('ai.signIn.email.note')} />
    </StackScreen>
  );
}
