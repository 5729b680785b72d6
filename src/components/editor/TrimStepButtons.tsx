import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { TrimEditorState } from './useTrimEditor';

const STEP_MS = 500;

const HANDLES = [
    { handle: 'start', label: 'Start' },
    { handle: 'end', label: 'End' },
] as const;

/** The alternative to dragging the trim handles. */
export function TrimStepButtons({ editor }: { editor: TrimEditorState }): ReactElement {
    const { tw } = useTheme();
    const { range, moveHandle } = editor;

    return (
        <View style={tw`flex-row justify-center gap-3 pb-1`}>
            {HANDLES.map(({ handle, label }) => (
                <View key={handle} style={tw`flex-row items-center rounded-full bg-fill px-1`}>
                    <IconButton
                        icon="remove"
                        iconSize={22}
                        accessibilityLabel={`${label} earlier`}
                        onPress={() => moveHandle(range, handle, -STEP_MS)}
                    />
                    <Text
                        aria-hidden
                        variant="caption"
                        weight="semibold"
                        isCentered
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        style={tw`min-w-10`}>
                        {label}
                    </Text>
                    <IconButton
                        icon="add"
                        iconSize={22}
                        accessibilityLabel={`${label} later`}
                        onPress={() => moveHandle(range, handle, STEP_MS)}
                    />
                </View>
            ))}
        </View>
    );
}
