import { emailSchema } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRequestCodeMutation } from '@/api/auth';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/contexts/ThemeContext';
import { describeError } from '@/lib/errorMessages';

interface EmailFormProps {
    initialEmail: string;
    onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
    const { tw } = useTheme();
    const [text, setText] = useState(initialEmail);
    const [errorMessage, setErrorMessage] = useState<string>();
    const requestCode = useRequestCodeMutation();

    function handleChangeText(newText: string): void {
        setText(newText);
        setErrorMessage(undefined);
    }

    function submitEmail(): void {
        if (requestCode.isPending) return;
        const email = emailSchema.safeParse(text).data;
        if (email === undefined) {
            setErrorMessage('Enter an address like me@example.com.');
            return;
        }
        setErrorMessage(undefined);
        requestCode.mutate(email, {
            onSuccess: () => onCodeSent(email),
            onError: (error) => setErrorMessage(describeError(error)),
        });
    }

    return (
        <View style={tw`gap-4`}>
            <TextField
                label="E-mail address"
                value={text}
                errorMessage={errorMessage}
                isOnBrand
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onChangeText={handleChangeText}
                onSubmitEditing={submitEmail}
            />
            <Button label="Send code" isLoading={requestCode.isPending} onPress={submitEmail} />
            <Text variant="caption" color="on-brand-secondary" isCentered style={tw`mt-2`}>
                New or returning, we e-mail you a code to sign in. No password, and no public
                profile.
            </Text>
        </View>
    );
}
