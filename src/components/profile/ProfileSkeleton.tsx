import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export function GridSkeleton(): ReactElement {
    const { tw } = useTheme();
    return (
        <View accessible role="progressbar" aria-label="Loading" style={tw`gap-0.5 p-px`}>
            {[0, 1, 2].map((rowIndex) => (
                <View key={rowIndex} style={tw`flex-row gap-0.5`}>
                    {[0, 1, 2].map((columnIndex) => (
                        <Skeleton key={columnIndex} style={tw`aspect-square flex-1 rounded-none`} />
                    ))}
                </View>
            ))}
        </View>
    );
}

export function ProfileSkeleton(): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactHeight();
    return (
        <View style={tw`flex-1 overflow-hidden`}>
            <View style={tw`items-center gap-4 pb-15`}>
                <Skeleton
                    style={isCompact ? tw`size-18 rounded-[22px]` : tw`size-24 rounded-[29px]`}
                />
                <Skeleton style={tw`h-6 w-40`} />
                <Skeleton style={tw`h-9 w-56`} />
                <Skeleton style={tw`h-9 w-52 rounded-full`} />
            </View>
            <GridSkeleton />
        </View>
    );
}
