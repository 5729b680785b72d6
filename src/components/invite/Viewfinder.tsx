import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';

const CORNER_CLASSES = [
    'top-0 left-0 rounded-tl-3xl border-t-4 border-l-4',
    'top-0 right-0 rounded-tr-3xl border-t-4 border-r-4',
    'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
    'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

export function Viewfinder(): ReactElement {
    const { tw } = useTheme();
    const { width, height } = useWindowDimensions();
    const size = Math.min(width * 0.66, height * 0.34);

    return (
        <View style={tw`flex-1 items-center justify-center gap-6 px-6`}>
            <View style={[tw`shrink`, { width: size, height: size }]}>
                {CORNER_CLASSES.map((corner) => (
                    <View key={corner} style={tw`absolute size-12 border-primary ${corner}`} />
                ))}
            </View>
            <View style={tw`max-w-80 gap-1 rounded-2xl bg-scrim px-4 py-3`}>
                <Text weight="semibold" isCentered maxFontScale={1.5}>
                    {"Point at a friend's code to follow"}
                </Text>
                <Text variant="metadata" isCentered maxFontScale={1.5}>
                    Once you both follow, they see your posts, earlier ones too.
                </Text>
            </View>
        </View>
    );
}
