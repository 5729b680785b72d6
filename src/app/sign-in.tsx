import { useState, type ReactElement } from 'react';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { OnboardingLayout } from '@/components/auth/OnboardingLayout';
import { Wordmark } from '@/components/auth/Wordmark';

export default function SignInScreen(): ReactElement {
    const [step, setStep] = useState<'email' | 'code'>('email');
    const [email, setEmail] = useState('');

    function handleCodeSent(recipient: string): void {
        setEmail(recipient);
        setStep('code');
    }

    return (
        <OnboardingLayout>
            <Wordmark />
            {step === 'email' ? (
                <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
            ) : (
                <CodeForm email={email} onChangeEmail={() => setStep('email')} />
            )}
        </OnboardingLayout>
    );
}
