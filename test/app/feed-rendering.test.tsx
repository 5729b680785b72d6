import { screen, waitFor } from '@testing-library/react-native';
import { createFriends, createMember, createPost, uploadVideo } from '../support/factories';
import {
    createDeviceWithFeed,
    mockFullScreenCards,
    readPersistedCache,
    scrollToCard,
    scrollToPost,
} from '../support/feedSteps';
import { buildPosts } from '../support/postFixtures';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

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

/** Shows `Post 5`, a video, among nine photo posts. */
async function renderFeedAtVideo() {
    const { author, friend } = await createFriends(testApi);
    for (let index = 0; index < 10; index++) {
        const media = index === 5 ? [await uploadVideo(author)] : undefined;
        await createPost(author, { caption: `Post ${index}`, media });
    }
    const { device } = await renderApp({ member: friend });
    await screen.findByText('Post 9');
    for (const index of [1, 2, 3, 4]) await scrollToCard(index);
    await screen.findByTestId('video-view');
    return device;
}

test('a swipe renders at most 3 cards', async () => {
    await renderFeedAtVideo();

    const cardCount = await countRenderedCards(() => scrollToCard(5));

    expect(screen.getByText('Post 4')).toBeOnTheScreen();
    expect(cardCount).toBeLessThanOrEqual(3);
});

test('a like renders 1 card', async () => {
    const { network } = await renderFeedAtVideo();

    const cardCount = await countRenderedCards(async () => {
        await pressButton('Like, 0 likes');
        await screen.findByRole('button', { name: 'Unlike, 1 like' });
        await waitFor(() => expect(network.getRequests('PUT')).toHaveLength(1));
    });

    expect(cardCount).toBe(1);
});

test('playback progress renders no card', async () => {
    const player = (await renderFeedAtVideo()).video.getLoadedPlayer();

    const cardCount = await countRenderedCards(() => player.advanceBy(10_000));

    expect(player.positionMs).toBe(10_000);
    expect(cardCount).toBe(0);
});

test('mounted cards and the persisted cache are bounded after 1,000 posts', async () => {
    const member = await createMember(testApi);
    const posts = buildPosts(1_000, { authorId: member.id });
    await renderApp({ member, device: createDeviceWithFeed(() => posts).device });
    await screen.findByText('Post 1000');

    for (let index = 19; index < posts.length; index += 20) {
        await scrollToPost(index, posts[index].caption);
    }

    const mountedCards = screen.getAllByText(/^Post \d+$/, { includeHiddenElements: true });
    expect(mountedCards.length).toBeLessThanOrEqual(8);
    await waitFor(async () =>
        expect((await readPersistedCache()).match(/"Post \d+"/g)).toHaveLength(60),
    );
});
