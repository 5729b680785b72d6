import type { VideoPlayer, VideoService } from '@/device/video';

export interface PlayerAllocator {
    /** Creates a player, after releasing the existing one and calling its `onRelease`. */
    acquirePlayer(onRelease: () => void): VideoPlayer;
    /** Does nothing if `player` has already been released. */
    releasePlayer(player: VideoPlayer): void;
}

/** Keeps at most one player alive, since each holds a decoder and several exhaust Android's memory. */
export function createPlayerAllocator(video: Pick<VideoService, 'createPlayer'>): PlayerAllocator {
    let allocation: { player: VideoPlayer; onRelease(): void } | null = null;

    function releasePlayer(player: VideoPlayer): void {
        if (allocation?.player !== player) return;
        allocation.onRelease();
        allocation = null;
        player.release();
    }

    return {
        acquirePlayer(onRelease) {
            if (allocation) releasePlayer(allocation.player);
            allocation = { player: video.createPlayer(), onRelease };
            return allocation.player;
        },
        releasePlayer,
    };
}
