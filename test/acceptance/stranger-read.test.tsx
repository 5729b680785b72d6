import { screen } from '@testing-library/react-native';
import { createFollow, createMember, createPost } from '../support/factories';
import { queryMountedText } from '../support/feedSteps';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';

test.each([
    { reader: 'a stranger', isFollowing: false },
    { reader: 'a one-way follower', isFollowing: true },
])('shows $reader nothing of a post opened by its id', async ({ isFollowing }) => {
    const author = await createMember(testApi, 'Ana');
    const stranger = await createMember(testApi, 'Dev');
    if (isFollowing) await createFollow(stranger, author);
    const post = await createPost(author, { caption: 'Our new kitchen' });

    const { device } = await renderApp({ member: stranger, url: `/post/${post.id}` });

    expect(await screen.findByText("This post isn't available")).toBeOnTheScreen();
    expect(device.network.getRequests()).toContain(`GET /posts/${post.id}`);
    expect(queryMountedText('Our new kitchen')).not.toBeOnTheScreen();
    expect(queryMountedText('Ana')).not.toBeOnTheScreen();
});
