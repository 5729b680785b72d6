import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';

const MARKER_POSITIONS = ['top-[24%] left-[60%]', 'top-[40%] left-[20%]', 'top-[54%] left-[64%]'];

export function MapSkeleton(): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={tw`absolute inset-0 justify-end overflow-hidden bg-fill`}>
            {MARKER_POSITIONS.map((position) => (
                <View key={position} style={tw`absolute items-center gap-2 ${position}`}>
                    <Skeleton style={tw`size-14 rounded-[17px]`} />
                    <Skeleton style={tw`h-5 w-16 rounded-full`} />
                </View>
            ))}
            <View style={tw`flex-row gap-2.5 p-3.5`}>
                <Skeleton style={tw`h-19 w-54 rounded-2xl`} />
                <Skeleton style={tw`h-19 w-54 rounded-2xl`} />
            </View>
        </View>
    );
}
