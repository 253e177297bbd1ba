import { useState } from 'react';
import { useCodeSending } from '@/hooks/useCodeSending';
import { CodeStep } from './signIn/CodeStep';
import { NewAccountStep } from './signIn/NewAccountStep';
import { WelcomeStep } from './signIn/WelcomeStep';

type Step = { name: 'welcome' } | { name: 'code' } | { name: 'newAccount'; code: string };

export function SignInScreen() {
  const [step, setStep] = useState<Step>({ name: 'welcome' });
  const sending = useCodeSending();
  const startAgain = () => setStep({ name: 'welcome' });

  switch (step.name) {
    case 'welcome':
      return (
        <WelcomeStep
          initialPhone={sending.phone.replace('+91', '')}
          onSendCode={(phone) => sending.send(phone).then(() => setStep({ name: 'code' }))}
        />
      );
    case 'code':
      return (
        <CodeStep
          sending={sending}
          onBack={startAgain}
          onNewNumber={(code) => setStep({ name: 'newAccount', code })}
        />
      );
    case 'newAccount':
      return <NewAccountStep sending={sending} code={step.code} onBack={startAgain} />;
  }
}
