import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/services/navigation';

export function PostUnavailableScreen({ title }: { title: string }): ReactElement {
    return (
        <Screen>
            <Header title={title} />
            <EmptyState
                icon="eye-off-outline"
                title="This post isn't available"
                message="It was deleted, or it isn't shared with you."
                action={{ label: 'Go back', onPress: navigateBack }}
            />
        </Screen>
    );
}
