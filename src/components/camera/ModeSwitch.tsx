import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { CameraMode } from '@/device/camera';

const OPTIONS = [
    { mode: 'photo', label: 'Photo' },
    { mode: 'video', label: 'Video' },
] as const;

interface ModeSwitchProps {
    selectedMode: CameraMode;
    isDisabled: boolean;
    onSelect(mode: CameraMode): void;
}

export function ModeSwitch({ selectedMode, isDisabled, onSelect }: ModeSwitchProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View role="radiogroup" aria-label="Camera mode" style={tw`flex-row self-center py-1`}>
            {OPTIONS.map(({ mode, label }) => (
                <Touchable
                    key={mode}
                    role="radio"
                    aria-checked={mode === selectedMode}
                    disabled={isDisabled}
                    hitSlop={{ top: 4, bottom: 4 }}
                    onPress={() => onSelect(mode)}
                    style={[
                        tw`min-h-9 justify-center rounded-full px-4`,
                        mode === selectedMode && tw`bg-translucent-border`,
                    ]}>
                    <Text variant="caption" weight="semibold" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
