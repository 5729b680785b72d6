import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function FeedRoute(): ReactElement {
    return (
        <ThemeScope colorScheme="dark">
            <Screen>
                <EmptyState
                    title="No posts yet."
                    message="Add a friend with a QR code"
                    action={{
                        label: 'Add friend',
                        icon: 'qr-code-outline',
                        onPress: () => router.push('/my-qr'),
                    }}
                />
            </Screen>
        </ThemeScope>
    );
}
