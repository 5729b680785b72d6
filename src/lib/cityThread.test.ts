import type { Place } from '@pinfolk/contract';
import { subDays } from 'date-fns/subDays';
import { buildPost, buildPosts } from '../../test/support/postFixtures';
import { getCarouselSize, selectCityPosts, selectCoverItem } from './cityThread';

const LANDSCAPE_ITEM = { ...buildPost(0).media[0], width: 2048, height: 1365 };

describe('selectCoverItem', () => {
    test('prefers a landscape photo', () => {
        expect(selectCoverItem([...buildPosts(2), { media: [LANDSCAPE_ITEM] }])).toBe(
            LANDSCAPE_ITEM,
        );
    });

    test('uses the first photo if it is the only one', () => {
        expect(selectCoverItem([{ media: [LANDSCAPE_ITEM] }])).toBe(LANDSCAPE_ITEM);
    });

    test('keeps the cover when a second page loads', () => {
        const firstPage = buildPosts(20);

        expect(selectCoverItem([...firstPage, { media: [LANDSCAPE_ITEM] }])).toBe(
            firstPage[1].media[0],
        );
    });
});

describe('selectCityPosts', () => {
    function buildFeed(...postFields) {
        const posts = postFields.map(({ cityKey, ageDays }, index) =>
            buildPost(index, {
                place: { cityKey } as Place,
                createdAt: subDays(new Date(), ageDays).toISOString(),
            }),
        );
        return { pages: [{ cursor: null, posts, isStale: false, isLast: true }] };
    }

    test('keeps the recent posts of the city', () => {
        const feed = buildFeed(
            { cityKey: 'Kyoto|JP', ageDays: 1 },
            { cityKey: 'Lisbon|PT', ageDays: 89 },
            { cityKey: 'Lisbon|PT', ageDays: 91 },
        );

        expect(selectCityPosts(feed, 'Lisbon|PT').pages[0].posts).toEqual([feed.pages[0].posts[1]]);
    });

    test('returns undefined, not an empty thread, when the Feed has none', () => {
        expect(selectCityPosts(buildFeed(), 'Lisbon|PT')).toBeUndefined();
    });
});

test.each([
    { width: 3, height: 2, expectedHeight: 240 },
    { width: 9, height: 16, expectedHeight: 480 },
    { width: 5, height: 1, expectedHeight: 180 },
])(
    'a carousel of 360 pt for a $width:$height item is $expectedHeight pt high',
    ({ expectedHeight, ...size }) => {
        expect(getCarouselSize([size], 360).height).toBe(expectedHeight);
    },
);
