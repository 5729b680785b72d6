import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

/** Replaces the city cards while no pin is in view. */
export function EmptyViewportCard({ onShowLatest }: { onShowLatest(): void }): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            style={tw`elevated m-3.5 min-h-19 flex-row flex-wrap content-center items-center gap-x-3 gap-y-2 rounded-2xl bg-sheet px-4 py-2`}>
            <View style={tw`grow basis-28`}>
                <Text weight="bold" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    No posts here
                </Text>
                <Text
                    variant="metadata"
                    color="label-secondary"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    Try zooming out.
                </Text>
            </View>
            <Button
                size="small"
                label="Show latest"
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                onPress={onShowLatest}
            />
        </View>
    );
}
