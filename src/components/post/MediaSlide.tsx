import type { MediaItem, Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PlaybackError } from '@/components/playback/PlaybackError';
import { PlaybackView } from '@/components/playback/PlaybackView';
import { usePostPlayback } from '@/hooks/usePostPlayback';
import type { Size } from '@/lib/mediaEdits';
import { describeMediaItem } from '@/lib/postMedia';
import { buildPostHref } from '@/lib/routes';
import { FittedImage } from './FittedImage';
import { LikeSurface } from './LikeSurface';
import { MediaBackdrop } from './MediaBackdrop';
import { PlayBadge } from './PlayBadge';

interface MediaSlideProps {
    post: Post;
    item: MediaItem;
    index: number;
    size: Size;
    /** Without it, a video shows its poster. */
    isAutoplay?: boolean;
}

function LoopingVideo({ post, item, index }: MediaSlideProps): ReactElement {
    const playback = usePostPlayback(item, { isLooping: true });
    const isPaused = useStore(
        playback.store,
        (state) => state.status === 'ready' && !state.isPlaying,
    );

    return (
        <>
            <PlaybackView playback={playback} />
            {isPaused && <PlayBadge />}
            <LikeSurface
                post={post}
                accessibilityLabel={`${describeMediaItem(post, index)}, ${isPaused ? 'play' : 'pause'}`}
                onSinglePress={isPaused ? playback.play : playback.pause}
            />
            <PlaybackError playback={playback} />
        </>
    );
}

/** One item of a post in a list. A tap pauses a playing video, and otherwise opens Post Detail. */
export function MediaSlide(props: MediaSlideProps): ReactElement {
    const { post, item, index } = props;
    return (
        <>
            <MediaBackdrop thumbhash={item.thumbhash} />
            <FittedImage item={item} bounds={props.size} />
            {item.type === 'video' && props.isAutoplay ? (
                <LoopingVideo {...props} />
            ) : (
                <LikeSurface
                    post={post}
                    accessibilityLabel={describeMediaItem(post, index)}
                    onSinglePress={() => router.navigate(buildPostHref(post.id, { item: index }))}
                />
            )}
        </>
    );
}
