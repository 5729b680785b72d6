import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PhotoEditor } from '@/components/editor/PhotoEditor';
import { VideoEditor } from '@/components/editor/VideoEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useDraftItem } from '@/hooks/useDrafts';
import { navigateBack } from '@/services/navigation';

function MissingItem(): ReactElement {
    return (
        <>
            <Header dismissal="close" hasSeparator={false} />
            <EmptyState
                icon="image-outline"
                title="Nothing to edit"
                message="This photo or video was already shared or removed."
                action={{ label: 'Go back', onPress: navigateBack }}
            />
        </>
    );
}

export default function EditorRoute(): ReactElement {
    const { itemId } = useLocalSearchParams<{ itemId: string }>();
    const item = useDraftItem(itemId);

    return (
        <ThemeScope colorScheme="dark">
            <Screen key={itemId}>
                {item === undefined && <MissingItem />}
                {item?.type === 'photo' && <PhotoEditor item={item} />}
                {item?.type === 'video' && <VideoEditor item={item} />}
            </Screen>
        </ThemeScope>
    );
}
