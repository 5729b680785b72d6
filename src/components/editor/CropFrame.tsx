import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '@/contexts/ThemeContext';
import type { Rectangle } from '@/lib/mediaEdits';

const CORNER_CLASSES = [
    '-top-[3px] -left-[3px] border-t-[3px] border-l-[3px]',
    '-top-[3px] -right-[3px] border-t-[3px] border-r-[3px]',
    '-bottom-[3px] -left-[3px] border-b-[3px] border-l-[3px]',
    '-bottom-[3px] -right-[3px] border-b-[3px] border-r-[3px]',
];

/** Fills its parent: dims all but `frame`, and draws the frame's corners and thirds grid. */
export function CropFrame({ frame }: { frame: SharedValue<Rectangle> }): ReactElement {
    const { tw } = useTheme();
    const topStyle = useAnimatedStyle(() => ({ height: frame.get().y }));
    const leftStyle = useAnimatedStyle(() => ({ width: frame.get().x }));
    const sizeStyle = useAnimatedStyle(() => ({
        width: frame.get().width,
        height: frame.get().height,
    }));

    return (
        <View style={tw`absolute inset-0`}>
            <Animated.View style={[tw`bg-scrim`, topStyle]} />
            <View style={tw`z-10 flex-row`}>
                <Animated.View style={[tw`bg-scrim`, leftStyle]} />
                <Animated.View
                    testID="crop-frame"
                    style={[tw`z-10 border border-white`, sizeStyle]}>
                    <View
                        style={tw`absolute inset-y-0 left-1/3 w-1/3 border-r border-l border-white opacity-40`}
                    />
                    <View
                        style={tw`absolute inset-x-0 top-1/3 h-1/3 border-t border-b border-white opacity-40`}
                    />
                    {CORNER_CLASSES.map((classes) => (
                        <View key={classes} style={tw`absolute size-5 border-white ${classes}`} />
                    ))}
                </Animated.View>
                <View style={tw`flex-1 bg-scrim`} />
            </View>
            <View style={tw`flex-1 bg-scrim`} />
        </View>
    );
}
