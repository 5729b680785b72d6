import { MAX_CAPTION_LENGTH } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { FieldError } from '@/components/ui/FieldError';
import { TextInput } from '@/components/ui/TextInput';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { describeCaptionError } from '@/lib/captionValidation';

/** Far above any valid caption. Android cannot read back a stored draft list of over 2 MB. */
const MAX_INPUT_CODE_UNITS = 10_000;

interface CaptionFieldProps {
    value: string;
    onChange(caption: string): void;
}

export function CaptionField({ value, onChange }: CaptionFieldProps): ReactElement {
    const { tw, fontScale } = useTheme();
    const errorMessage = describeCaptionError(value);

    return (
        <View style={tw`hairline-b gap-2 border-separator px-5 pt-4 pb-2.5`}>
            <TextInput
                aria-label="Caption"
                placeholder="Write a caption…"
                multiline
                maxLength={MAX_INPUT_CODE_UNITS}
                textAlignVertical="top"
                value={value}
                onChangeText={onChange}
                style={[
                    tw`min-h-16.5 p-0`,
                    { lineHeight: TEXT_VARIANTS.body.lineHeight * fontScale },
                ]}
            />
            <View style={tw`flex-row items-end gap-3`}>
                <View style={tw`flex-1`}>
                    {errorMessage !== undefined && <FieldError message={errorMessage} />}
                </View>
                <CharacterCounter text={value} maxLength={MAX_CAPTION_LENGTH} />
            </View>
        </View>
    );
}
