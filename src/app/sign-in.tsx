import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { OnboardingLayout } from '@/components/auth/OnboardingLayout';
import { Wordmark } from '@/components/auth/Wordmark';
import { useServices } from '@/contexts/ServicesContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

export default function SignInScreen(): ReactElement {
    const [step, setStep] = useState<'email' | 'code'>('email');
    const [email, setEmail] = useState('');
    const isCompact = useIsCompactWidth();
    const hasInvite = useStore(useServices().inviteStore, (state) => state.pendingToken !== null);
    const tagline = hasInvite ? 'Sign in to accept your invite.' : 'Your places, for your people.';

    function handleCodeSent(recipient: string): void {
        setEmail(recipient);
        setStep('code');
    }

    return (
        <OnboardingLayout>
            {(step === 'email' || !isCompact) && <Wordmark tagline={tagline} />}
            {step === 'email' ? (
                <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
            ) : (
                <CodeForm email={email} onChangeEmail={() => setStep('email')} />
            )}
        </OnboardingLayout>
    );
}
