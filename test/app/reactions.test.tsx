import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FlatList } from 'react-native';
import { findListedPost } from '@/api/posts';
import { createFriends, createPost } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

async function publishPost() {
    const { author, friend } = await createFriends(testApi);
    const postId = (await createPost(author)).id;
    const path = `/posts/${postId}`;
    return {
        author,
        friend,
        postId,
        path,
        addComment: (member, text) =>
            member.request('POST', `${path}/comments`, { id: randomUUID(), text }),
    };
}

async function renderFriendFeed() {
    const post = await publishPost();
    return { ...post, ...(await renderApp({ member: post.friend })) };
}

describe('likes', () => {
    test('the heart fills before the server answers', async () => {
        const { device } = await renderFriendFeed();
        device.network.holdRequests('PUT');

        await pressButton('Like, 0 likes');

        expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
    });

    test('a failed like is undone', async () => {
        const { device } = await renderFriendFeed();
        device.network.dropRequests('PUT');

        await pressButton('Like, 0 likes');

        await screen.findByText("Can't connect, try again");
        expect(await screen.findByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
    });

    test('after several failed taps, the heart shows what the server stored', async () => {
        const { device, services, postId } = await renderFriendFeed();
        const releaseRequests = device.network.holdRequests('PUT');
        await pressButton('Like, 0 likes');
        await pressButton('Unlike, 1 like');
        await pressButton('Like, 0 likes');
        device.network.setOnline(false);

        releaseRequests();

        await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
        expect(findListedPost(services.queryClient, postId).isLikedByViewer).toBe(true);
    });

    test('a double tap likes the post', async () => {
        const { author, path } = await renderFriendFeed();
        const photo = await screen.findByRole('button', { name: 'Photo by Ana' });

        fireEvent.press(photo);
        fireEvent.press(photo);

        await waitFor(async () => expect((await author.request('GET', path)).likeCount).toBe(1));
    });
});

describe('comments', () => {
    async function typeComment(text: string) {
        await pressButton('0 comments');
        fireEvent.changeText(await screen.findByLabelText('Comment'), text);
    }

    test('a sent comment is listed and counted, and clears the field', async () => {
        await renderFriendFeed();
        await typeComment('  Lovely!\n');

        await pressButton('Send comment');

        expect(await screen.findByText('Lovely!')).toBeOnTheScreen();
        expect(await screen.findByRole('heading', { name: '1 comment' })).toBeOnTheScreen();
        expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
    });

    test('a retry after a lost response stores one comment', async () => {
        const { device, author, path } = await renderFriendFeed();
        device.network.loseResponses(`POST ${path}/comments`, { count: 1 });
        await typeComment('Lovely!');
        await pressButton('Send comment');
        await screen.findByText(/wasn't sent/);

        await pressButton('Send comment');

        await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
        expect((await author.request('GET', `${path}/comments`)).comments).toMatchObject([
            { text: 'Lovely!' },
        ]);
    });

    test('a comment that fails after the sheet has closed says so', async () => {
        const { device, author, path } = await renderFriendFeed();
        const releaseRequests = device.network.holdRequests(`POST ${path}/comments`);
        await typeComment('Lovely!');
        await pressButton('Send comment');
        await pressButton('Close');
        await author.request('DELETE', path);

        releaseRequests();

        expect(await screen.findByText(/^Your comment wasn't sent/)).toBeOnTheScreen();
    });

    test("a comment's avatar opens its writer", async () => {
        const { author, friend, addComment } = await publishPost();
        await addComment(friend, 'Lovely!');
        const { getPathname } = await renderApp({ member: author });
        await pressButton('1 comment');

        await pressButton('Posts by Ben');

        await waitFor(() => expect(getPathname()).toBe(`/friend/${friend.id}`));
    });

    test('an unsent comment survives closing the sheet', async () => {
        await renderFriendFeed();
        await typeComment('Half a thou');

        await pressButton('Close');
        await pressButton('0 comments');

        expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Half a thou');
    });

    test('an unsent comment ends with the session', async () => {
        const { services } = await renderFriendFeed();
        await typeComment('Half a thou');

        await services.sessionManager.endSession('signOut');

        expect(services.commentDraftStore.getState()).toEqual({});
    });

    test('501 characters cannot be sent', async () => {
        await renderFriendFeed();

        await typeComment('a'.repeat(501));

        expect(screen.getByText('Use 500 characters or fewer. This has 501.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
    });

    test("the post's author can delete a friend's comment", async () => {
        const { author, friend, addComment } = await publishPost();
        await addComment(friend, 'Lovely!');
        await renderApp({ member: author });
        await pressButton('1 comment');

        await pressButton('Delete comment by Ben');

        expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
    });

    test('a friend can delete only their own comment', async () => {
        const { author, friend, addComment } = await publishPost();
        await addComment(friend, 'Lovely!');
        await addComment(author, 'Thanks');
        await renderApp({ member: friend });

        await pressButton('2 comments');

        expect(await screen.findByRole('button', { name: /^Delete comment/ })).toHaveAccessibleName(
            /by Ben/,
        );
    });

    test('loads older comments at the end of the list', async () => {
        const { author, addComment } = await publishPost();
        for (let index = 0; index < 21; index++) await addComment(author, `Comment ${index}`);
        await renderApp({ member: author });
        await pressButton('21 comments');
        await screen.findByText('Comment 20');

        fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

        await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(21));
    });
});

describe('activity', () => {
    test('opening Activity clears the unread dot', async () => {
        const { author, friend, path } = await publishPost();
        await friend.request('PUT', `${path}/like`);
        await renderApp({ member: author });

        await pressButton('Activity, unread');
        await screen.findByRole('button', { name: /^Ben liked your post/ });
        await pressButton('Back');

        expect(await screen.findByRole('button', { name: 'Activity' })).toBeOnTheScreen();
    });

    test("a comment's row opens the post's comments", async () => {
        const { author, friend, addComment } = await publishPost();
        await addComment(friend, 'Lovely!');
        await renderApp({ member: author, url: '/activity' });

        await pressButton(/^Ben commented: Lovely!/);

        expect(await screen.findByRole('heading', { name: '1 comment' })).toBeOnTheScreen();
    });

    test("a new friend's row opens the friend", async () => {
        const { author, friend } = await createFriends(testApi);
        const { getPathname } = await renderApp({ member: author, url: '/activity' });

        await pressButton(/^Ben is now your friend/);

        await waitFor(() => expect(getPathname()).toBe(`/friend/${friend.id}`));
    });
});
