import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Text } from './Text';

interface PagingFooterProps {
    hasFailed: boolean;
    onRetry(): void;
}

/** The end of a list that has another page. */
export function PagingFooter({ hasFailed, onRetry }: PagingFooterProps): ReactElement {
    const { tw, colors } = useTheme();
    if (!hasFailed) {
        return (
            <ActivityIndicator
                aria-label="Loading more"
                color={colors['label-secondary']}
                style={tw`py-6`}
            />
        );
    }
    return (
        <View style={tw`items-center gap-2 px-5 py-4`}>
            <Text variant="caption" color="label-secondary" isCentered>
                {"Couldn't load more."}
            </Text>
            <Button
                label="Retry"
                icon="refresh"
                variant="secondary"
                size="medium"
                onPress={onRetry}
            />
        </View>
    );
}
