import { useState, type ReactElement } from 'react';

import { CodeStep } from '../../components/ai/CodeStep';
import { EmailStep } from '../../components/ai/EmailStep';
import type { RootScreenProps } from '../navigation/routes';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const [{ step, email }, setProgress] = useState<{ step: 'email' | 'code'; email: string }>({
    step: 'email',
    email: '',
  });

  function closeScreen(): void {
    // The user may have closed the screen while the server was answering.
    if (navigation.isFocused()) navigation.goBack();
  }

  return step === 'email' ? (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ step: 'code', email: recipient })}
      onClose={closeScreen}
    />
  ) : (
    <CodeStep
      email={email}
      onSignedIn={closeScreen}
      onChangeEmail={() => setProgress({ step: 'email', email })}
      onClose={closeScreen}
    />
  );
}
