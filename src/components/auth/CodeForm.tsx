import { SIGN_IN_CODE_LENGTH } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useVerifyCodeMutation } from '@/api/auth';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useAndroidBackHandler } from '@/hooks/useAndroidBackHandler';
import { describeError } from '@/lib/errorMessages';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
    email: string;
    onChangeEmail(): void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
    const { tw } = useTheme();
    const [code, setCode] = useState('');
    const verifyCode = useVerifyCodeMutation();
    useAndroidBackHandler(onChangeEmail);

    function handleChangeCode(newCode: string): void {
        if (newCode === code || verifyCode.isPending) return;
        setCode(newCode);
        if (newCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate({ email, code: newCode });
        else verifyCode.reset();
    }

    return (
        <View style={tw`gap-5`}>
            <View style={tw`gap-1`}>
                <Text
                    role="heading"
                    variant="header"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    isCentered>
                    Check your e-mail
                </Text>
                <Text
                    variant="caption"
                    color="on-brand-secondary"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    isCentered>
                    We sent a code to {email}
                </Text>
            </View>
            <View style={tw`gap-2.5`}>
                <CodeInput
                    code={code}
                    hasError={verifyCode.isError}
                    onChangeCode={handleChangeCode}
                />
                {verifyCode.isError && (
                    <FieldError message={describeError(verifyCode.error)} isOnBrand />
                )}
            </View>
            <Button
                label="Continue"
                isDisabled={code.length < SIGN_IN_CODE_LENGTH}
                isLoading={verifyCode.isPending}
                onPress={() => verifyCode.mutate({ email, code })}
            />
            <View style={tw`-mt-2`}>
                <ResendCodeButton email={email} onCodeSent={() => handleChangeCode('')} />
                <Button
                    label="Use another address"
                    variant="plain"
                    size="medium"
                    onPress={onChangeEmail}
                />
            </View>
        </View>
    );
}
