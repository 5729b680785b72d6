import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Post } from '@pinfolk/contract';
import { useGroupsQuery } from '@/api/groups';
import { usePostQuery } from '@/api/posts';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { GroupChips } from './GroupChips';
import { PostMap } from './PostMap';
import type { MapFocus } from './useMapCamera';

type MapParams = { postId?: string };

/** A component, so that the post is queried only while the route names one. */
function PostLoader(props: { postId: string; onLoad(post: Post | null): void }): null {
    const post = usePostQuery(props.postId).data;
    const reportPost = useEffectEvent(props.onLoad);
    useEffect(() => {
        if (post !== undefined) reportPost(post);
    }, [post]);
    return null;
}

export function MapScreen(): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const { isAvailable } = useServices().device.map;
    const { postId } = useLocalSearchParams<MapParams>();
    const navigation = useNavigation<{ setParams(params: MapParams): void }>();
    const groups = useGroupsQuery().data ?? [];
    const [groupId, setGroupId] = useState<string>();
    const [focus, setFocus] = useState<MapFocus>();
    const [overlayHeight, setOverlayHeight] = useState(0);
    const group = groups.find(({ id }) => id === groupId);

    function focusPost(post: Post | null): void {
        // Cleared, so that the same post can be requested again.
        navigation.setParams({ postId: undefined });
        if (!post?.place) return;
        setGroupId(undefined);
        setFocus({ postId: post.id, coordinates: { lat: post.place.lat, lon: post.place.lon } });
    }

    return (
        <Screen>
            {postId !== undefined && <PostLoader postId={postId} onLoad={focusPost} />}
            <PostMap
                scope={{ type: 'all' }}
                group={group}
                focus={focus}
                topInset={insets.top + overlayHeight}
            />
            <Overlay
                onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
                style={[tw`inset-x-0`, { top: insets.top }]}>
                {groups.length > 0 && (
                    <GroupChips
                        groups={groups}
                        selectedId={group?.id}
                        isElevated={isAvailable}
                        onSelect={setGroupId}
                    />
                )}
                <OfflineBanner style={tw`elevated mt-1 self-center rounded-full bg-sheet px-3.5`} />
            </Overlay>
        </Screen>
    );
}
