import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getFrameIntervalMs, listFrameTimesMs } from '@/lib/filmstripGeometry';
import type { TrimRange } from '@/lib/mediaEdits';
import { createFilmstripLoader } from '@/services/filmstripLoader';

interface FilmstripFramesProps {
    videoUri: string;
    durationMs: number;
    range: TrimRange;
    pointsPerMs: number;
}

/** Loads the frames around `range`, and positions each at its time in the clip. */
export function FilmstripFrames(props: FilmstripFramesProps): ReactElement[] {
    const { videoUri, durationMs, range, pointsPerMs } = props;
    const { tw } = useTheme();
    const { device } = useServices();
    const [loader] = useState(() => createFilmstripLoader(device, videoUri));
    const frames = useStore(loader.store, (state) => state.frames);
    const width = getFrameIntervalMs(durationMs) * pointsPerMs;

    useEffect(() => {
        loader.requestFrames(listFrameTimesMs(range, durationMs));
    }, [loader, range, durationMs]);
    useEffect(() => loader.deleteFrames, [loader]);

    return frames.map(({ timeMs, uri }) => (
        <Image
            key={timeMs}
            source={uri}
            cachePolicy="none"
            style={[tw`absolute h-full`, { left: timeMs * pointsPerMs, width }]}
        />
    ));
}
