import type { Pin } from '@pinfolk/contract';
import { buildPost } from './postFixtures';

export const PIN_PLACES = {
    lisbon: { lat: 38.7167, lon: -9.1333, cityKey: 'Lisbon|PT', cityName: 'Lisbon' },
    belem: { lat: 38.6916, lon: -9.216, cityKey: 'Lisbon|PT', cityName: 'Lisbon' },
    porto: { lat: 41.1496, lon: -8.611, cityKey: 'Porto|PT', cityName: 'Porto' },
    kyoto: { lat: 35.0211, lon: 135.7539, cityKey: 'Kyoto|JP', cityName: 'Kyoto' },
    suva: { lat: -18.1368, lon: 178.4253, cityKey: 'Suva|FJ', cityName: 'Suva' },
    apia: { lat: -13.8333, lon: -171.7667, cityKey: 'Apia|WS', cityName: 'Apia' },
    atlantic: { lat: 38.5, lon: -10.5, cityKey: '', cityName: '' },
};

/** The pin of `buildPost(sequenceNumber)`, in Lisbon by default. */
export function buildPin(sequenceNumber: number, fields: Partial<Pin> = {}): Pin {
    const { id: postId, authorId, createdAt, media } = buildPost(sequenceNumber);
    return {
        postId,
        authorId,
        createdAt,
        thumbnailKey: media[0].key,
        ...PIN_PLACES.lisbon,
        ...fields,
    };
}
