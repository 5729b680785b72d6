import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import { useTileSize } from './useTileSize';

export function PostFormSkeleton(): ReactElement {
    const { tw } = useTheme();
    const tileSize = useTileSize();
    return (
        <View accessible role="progressbar" aria-label="Loading" style={tw`px-5 pt-4`}>
            <Skeleton style={[tw`rounded-xl`, tileSize]} />
            <Skeleton style={tw`mt-5 h-3.5`} />
            <Skeleton style={tw`mt-2 h-3.5 w-1/2`} />
            <Skeleton style={tw`mt-23 h-3 w-20`} />
            <Skeleton style={tw`mt-4 h-9 w-4/5 rounded-full`} />
            <Skeleton style={tw`mt-8 h-3 w-20`} />
            <Skeleton style={tw`mt-5 h-10 w-3/5`} />
        </View>
    );
}
