import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { CodeStep } from '../../components/ai/CodeStep';
import { EmailStep } from '../../components/ai/EmailStep';
import type { RootScreenProps } from '../navigation/routes';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const isFocused = useIsFocused();
  const [step, setStep] = useState<'email' | 'code' | 'signedIn'>('email');
  const [email, setEmail] = useState('');

  // The sign-in may end while another screen is above this one, such as the one that a tapped alert opens.
  useEffect(() => {
    if (step === 'signedIn' && isFocused) navigation.goBack();
  }, [step, isFocused, navigation]);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  return step === 'email' ? (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} onClose={navigation.goBack} />
  ) : (
    <CodeStep
      email={email}
      onSignedIn={() => setStep('signedIn')}
      onChangeEmail={() => setStep('email')}
      onClose={navigation.goBack}
    />
  );
}
