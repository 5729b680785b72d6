import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { MapMessage } from './emptyMapMessage';

/** Replaces the city cards while no pin is in view. */
export function MapNotice({ title, message, action }: MapMessage): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            style={tw`elevated m-3.5 min-h-19 flex-row flex-wrap content-center items-center gap-x-3 gap-y-2 rounded-2xl bg-sheet px-4 py-2`}>
            <View style={tw`grow basis-32`}>
                <Text weight="bold" numberOfLines={2}>
                    {title}
                </Text>
                <Text variant="metadata" color="label-secondary">
                    {message}
                </Text>
            </View>
            {action && <Button size="small" {...action} />}
        </View>
    );
}
