import { SIGN_IN_CODE_LENGTH } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { extractSignInCode } from '@/lib/signInCode';

/**
 * iOS ignores touches below an opacity of 0.01, and `caretHidden` removes Android's Paste menu.
 * The text is tiny so that a tap cannot put the caret between two digits.
 */
const HIDDEN_INPUT_STYLE = { opacity: 0.02, fontSize: 1 };

interface CodeInputProps {
    code: string;
    hasError: boolean;
    onChangeCode(code: string): void;
}

/** One transparent input over six boxes, so that paste and autofill work as in any field. */
export function CodeInput({ code, hasError, onChangeCode }: CodeInputProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View>
            <View aria-hidden style={tw`flex-row gap-2`}>
                {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            tw`min-h-14.5 flex-1 items-center justify-center rounded-xl border border-translucent-border bg-translucent`,
                            index === code.length && tw`border-2 border-primary`,
                            hasError && tw`border-on-brand-destructive`,
                        ]}>
                        <Text variant="title" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                            {code[index]}
                        </Text>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label="Sign-in code"
                value={code}
                autoFocus
                inputMode="numeric"
                autoComplete="email-otp"
                textContentType="oneTimeCode"
                onChangeText={(text) => onChangeCode(extractSignInCode(text, code))}
                style={[tw`absolute inset-0 text-transparent`, HIDDEN_INPUT_STYLE]}
            />
        </View>
    );
}
