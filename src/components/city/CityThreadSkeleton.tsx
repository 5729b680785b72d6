import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';

export function CityThreadSkeleton(): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`pt-1.5`}>
            <ListSkeleton rowCount={1} />
            <Skeleton style={tw`mx-3 h-96 rounded-2xl`} />
            <Skeleton style={tw`mx-5 mt-3.5 h-3.5 w-3/5`} />
        </View>
    );
}
