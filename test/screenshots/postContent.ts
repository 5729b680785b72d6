import { MAX_CAPTION_LENGTH } from '@pinfolk/contract';

export const LONG_CAPTION =
    'We walked from the harbour to the lighthouse in fog so thick that the sea was only a sound. '
        .repeat(6)
        .slice(0, MAX_CAPTION_LENGTH);

export const LONG_PLACE = {
    name: 'The viewpoint behind the old anti-aircraft battery',
    lat: 41.4193,
    lon: 2.1617,
    source: 'search',
} as const;
