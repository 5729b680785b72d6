import { screen } from '@testing-library/react-native';
import { createFriends, createGroup, createPost } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { testApi } from '../support/testApi';
import { pressButton, pressTab } from '../support/userActions';

/** Ben is in Ana's Work group, reads her post, and unfollows her. */
async function unfollowInApp() {
    const { author: ana, friend: ben } = await createFriends(testApi);
    await createGroup(ana, { name: 'Work', memberIds: [ben.id] });
    await createPost(ben, { caption: 'From Ben' });
    await createPost(ana, { caption: 'From Ana' });
    await renderApp({ member: ben });
    await screen.findAllByText('From Ana');

    await pressTab('Friends');
    await pressButton('Options for Ana');
    await pressButton('Unfollow');
    await screen.findByText('No friends yet');
    return { ana };
}

test("the member who unfollows loses the other's posts", async () => {
    await unfollowInApp();

    await pressTab('Feed');

    await screen.findAllByText('From Ben');
    expect(screen.queryByText('From Ana', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("the member who is unfollowed loses the other's posts", async () => {
    const { ana } = await unfollowInApp();

    await renderApp({ member: ana });

    await screen.findAllByText('From Ana');
    expect(screen.queryByText('From Ben', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("the member who unfollows leaves the other's groups", async () => {
    const { ana } = await unfollowInApp();

    await renderApp({ member: ana, url: '/friends' });

    expect(await screen.findByRole('button', { name: 'Work, 0 people' })).toBeOnTheScreen();
    expect(await ana.request('GET', '/groups')).toMatchObject({ groups: [{ memberIds: [] }] });
});
