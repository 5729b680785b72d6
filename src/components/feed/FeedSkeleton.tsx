import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';

const ACTION_COUNT = 4;

export function FeedSkeleton(): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={tw`flex-1 flex-row items-end gap-6 bg-sheet pr-2.5 pb-5 pl-5`}>
            <View style={tw`flex-1 gap-2.5`}>
                <Skeleton style={tw`mb-1 h-8 w-36 rounded-full`} />
                <Skeleton style={tw`h-4.5 w-1/2`} />
                <Skeleton style={tw`h-3.5`} />
                <Skeleton style={tw`h-3.5 w-3/5`} />
            </View>
            <View style={tw`items-center gap-6`}>
                <Skeleton style={tw`size-13 rounded-2xl`} />
                {Array.from({ length: ACTION_COUNT }, (_, index) => (
                    <Skeleton key={index} style={tw`size-8 rounded-full`} />
                ))}
            </View>
        </View>
    );
}
