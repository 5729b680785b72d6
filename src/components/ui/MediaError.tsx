import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { subscribeToReconnect } from '@/stores/connectivityStore';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface MediaErrorProps {
    message: string;
    /** Also called when the server becomes reachable again. */
    onRetry(): void;
}

/** Lies over the photo or video that failed to load. */
export function MediaError({ message, onRetry }: MediaErrorProps): ReactElement {
    const { tw } = useTheme();
    const { connectivityStore } = useServices();
    useEffect(() => subscribeToReconnect(connectivityStore, onRetry), [connectivityStore, onRetry]);

    return (
        <Overlay style={tw`inset-0 items-center justify-center px-18 pb-16`}>
            <View style={tw`items-center gap-2.5 rounded-2xl bg-fill px-5 py-4`}>
                <Text
                    variant="caption"
                    weight="semibold"
                    color="white"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    isCentered>
                    {message}
                </Text>
                <Button
                    label="Retry"
                    icon="refresh"
                    size="small"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    onPress={onRetry}
                />
            </View>
        </Overlay>
    );
}
