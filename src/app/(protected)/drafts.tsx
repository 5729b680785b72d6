import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { DraftCard } from '@/components/drafts/DraftCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useDrafts } from '@/hooks/useDrafts';
import { navigateToTab } from '@/services/navigation';

export default function DraftsScreen(): ReactElement {
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    const drafts = useDrafts();

    return (
        <Screen>
            <Header title="Drafts" />
            {drafts.length === 0 ? (
                <EmptyState
                    icon="checkmark-done-outline"
                    title="No drafts"
                    message="A post that can't be sent right away waits here, on your phone."
                    action={{ label: 'Go to Feed', onPress: () => navigateToTab('/') }}
                />
            ) : (
                // FlashList would recycle a card, with its pending Edit or Discard, for another draft.
                <FlatList
                    data={drafts}
                    renderItem={({ item }) => <DraftCard draft={item} />}
                    contentContainerStyle={[tw`gap-3 px-5 pt-4`, { paddingBottom }]}
                />
            )}
        </Screen>
    );
}
