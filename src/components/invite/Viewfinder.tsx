import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Mask, Rect, Svg } from 'react-native-svg';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { Size } from '@/lib/mediaEdits';

const CORNER_RADIUS = 24;
const CORNER_CLASSES = [
    'top-0 left-0 rounded-tl-3xl border-t-4 border-l-4',
    'top-0 right-0 rounded-tr-3xl border-t-4 border-r-4',
    'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
    'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

/** Dims the preview around a centered square. */
function ScanFrame({ width, height }: Size): ReactElement {
    const { tw, colors } = useTheme();
    const edge = Math.min(width * 0.7, height * 0.85);
    const square = { x: (width - edge) / 2, y: (height - edge) / 2, width: edge, height: edge };

    return (
        <>
            <Svg aria-hidden width="100%" height="100%" style={tw`absolute`}>
                <Mask id="scanFrame">
                    <Rect width="100%" height="100%" fill="white" />
                    <Rect {...square} rx={CORNER_RADIUS} fill="black" />
                </Mask>
                <Rect width="100%" height="100%" fill={colors.scrim} mask="url(#scanFrame)" />
            </Svg>
            <View style={{ width: edge, height: edge }}>
                {CORNER_CLASSES.map((corner) => (
                    <View key={corner} style={tw`absolute size-12 border-primary ${corner}`} />
                ))}
            </View>
        </>
    );
}

export function Viewfinder(): ReactElement {
    const { tw } = useTheme();
    return (
        <>
            <MeasuredView style={tw`flex-1`}>{(size) => <ScanFrame {...size} />}</MeasuredView>
            <View style={tw`gap-1 bg-scrim px-8 pb-2`}>
                <Text weight="semibold" isCentered maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    {"Point at a friend's code to follow"}
                </Text>
                <Text variant="metadata" isCentered maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    Once you both follow, they see your posts, earlier ones too.
                </Text>
            </View>
        </>
    );
}
