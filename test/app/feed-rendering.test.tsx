import { PAGE_SIZE } from '@pinfolk/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { createFriends, createMember, createPost, uploadVideo } from '../support/factories';
import {
    createDeviceWithFeed,
    mockFullScreenCards,
    readPersistedCache,
    scrollToCard,
} from '../support/feedSteps';
import { buildPosts } from '../support/postFixtures';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

/** FlashList mounts cards by the scroll velocity, until no event has arrived for this long. */
const SCROLL_END_TIMEOUT_MS = 100;

/** The ids of the posts in whose card any component has rendered. */
const mockRenderedPostIds = new Set<string>();

// Puts a Profiler inside the card's own `memo`.
jest.mock('@/components/feed/FeedCard', () => {
    const { Profiler } = jest.requireActual('react');
    const { FeedCard } = jest.requireActual('@/components/feed/FeedCard');
    function ProfiledCard(props) {
        return (
            <Profiler id={props.post.id} onRender={(id) => mockRenderedPostIds.add(id)}>
                <FeedCard.type {...props} />
            </Profiler>
        );
    }
    return { FeedCard: { ...FeedCard, type: ProfiledCard } };
});

mockFullScreenCards();

async function countRenderedCards(action: () => unknown) {
    mockRenderedPostIds.clear();
    await action();
    return mockRenderedPostIds.size;
}

async function swipeToCard(index: number) {
    await scrollToCard(index);
    // Timers of equal duration fire in order, so FlashList's has fired by then, under any load.
    await act(() => sleep(SCROLL_END_TIMEOUT_MS));
}

/** Shows `Post 5`, a video, among nine photo posts. */
async function renderFeedAtVideo() {
    const { author, friend } = await createFriends(testApi);
    for (let index = 0; index < 10; index++) {
        const media = index === 5 ? [await uploadVideo(author)] : undefined;
        await createPost(author, { caption: `Post ${index}`, media });
    }
    const app = await renderApp({ member: friend });
    await screen.findByText('Post 9');
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    for (const index of [1, 2, 3, 4]) await swipeToCard(index);
    await waitFor(() => expect(app.device.video.getLoadedPlayer().isPlaying).toBe(true));
    return app;
}

test('a swipe renders 3 cards', async () => {
    await renderFeedAtVideo();

    const cardCount = await countRenderedCards(() => swipeToCard(5));

    expect(screen.getByText('Post 4')).toBeOnTheScreen();
    expect(cardCount).toBe(3);
});

test('a like renders 1 card', async () => {
    const { queryClient } = (await renderFeedAtVideo()).services;

    const cardCount = await countRenderedCards(async () => {
        await pressButton('Like, 0 likes');
        await screen.findByRole('button', { name: 'Unlike, 1 like' });
        await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    });

    expect(cardCount).toBe(1);
});

test('playback progress renders no card', async () => {
    const player = (await renderFeedAtVideo()).device.video.getLoadedPlayer();

    const cardCount = await countRenderedCards(() => player.advanceBy(10_000));

    expect(player.positionMs).toBe(10_000);
    expect(cardCount).toBe(0);
});

test('scrolling through 1,000 posts leaves 3 cards mounted and 37 KB persisted', async () => {
    const member = await createMember(testApi);
    const posts = buildPosts(1_000, { authorId: member.id });
    const { device } = createDeviceWithFeed(() => posts);
    const { services } = await renderApp({ member, device });
    await screen.findByText('Post 1000');

    for (let index = PAGE_SIZE - 1; index < posts.length; index += PAGE_SIZE) {
        await swipeToCard(index);
        await screen.findByText(posts[index].caption);
        await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    }

    const mountedCards = screen.getAllByText(/^Post \d+$/, { includeHiddenElements: true });
    const persistedKilobytes = Math.round(Buffer.byteLength(await readPersistedCache()) / 1000);
    expect({ mountedCardCount: mountedCards.length, persistedKilobytes }).toEqual({
        mountedCardCount: 3,
        persistedKilobytes: 37,
    });
});
