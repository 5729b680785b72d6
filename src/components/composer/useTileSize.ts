import { MAX_MEDIA_ITEM_COUNT } from '@pinfolk/contract';
import { useWindowDimensions } from 'react-native';
import type { Size } from '@/lib/mediaEdits';

export const TILE_GAP = 8;
const SCREEN_MARGIN = 20;
const TILE_HEIGHT_RATIO = 5 / 4;

/** The size at which a full post's thumbnails fill one row. */
export function useTileSize(): Size {
    const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
    const width = (rowWidth + TILE_GAP) / MAX_MEDIA_ITEM_COUNT - TILE_GAP;
    return { width, height: Math.round(width * TILE_HEIGHT_RATIO) };
}
