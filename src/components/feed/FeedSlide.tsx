import type { MediaItem, Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PlaybackError } from '@/components/playback/PlaybackError';
import { PlaybackView } from '@/components/playback/PlaybackView';
import { FittedImage } from '@/components/post/FittedImage';
import { MediaBackdrop } from '@/components/post/MediaBackdrop';
import { PlayBadge } from '@/components/post/PlayBadge';
import { usePostPlayback } from '@/hooks/usePostPlayback';
import type { Size } from '@/lib/mediaEdits';
import { describeMediaItem } from '@/lib/postMedia';
import { buildPostHref } from '@/lib/routes';
import { LikeSurface } from './LikeSurface';

interface FeedSlideProps {
    post: Post;
    item: MediaItem;
    index: number;
    size: Size;
    /** True for the one slide on the screen. */
    isActive: boolean;
}

function FeedVideo({ post, item, index }: FeedSlideProps): ReactElement {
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

/** A tap pauses a video, and opens a photo in Post Detail. */
export function FeedSlide(props: FeedSlideProps): ReactElement {
    const { post, item, index } = props;
    return (
        <>
            <MediaBackdrop thumbhash={item.thumbhash} />
            <FittedImage item={item} bounds={props.size} />
            {item.type === 'video' && props.isActive ? (
                <FeedVideo {...props} />
            ) : (
                <LikeSurface
                    post={post}
                    accessibilityLabel={describeMediaItem(post, index)}
                    onSinglePress={() => router.push(buildPostHref(post.id, { item: index }))}
                />
            )}
        </>
    );
}
