import { showFeedCard } from '../playwright/feedSteps';
import { createFriends, createPost } from '../support/factories';
import { expect, test } from './fixtures';

test('the card being read stays in place until the member asks for new posts', async ({
    api,
    openApp,
}) => {
    const { author, friend } = await createFriends(api);
    for (const caption of ['Monday', 'Tuesday']) await createPost(author, { caption });
    const deletedPost = await createPost(author, { caption: 'Wednesday' });
    const phone = await openApp({ member: friend });
    await showFeedCard(phone, 1);
    await phone.setAppState('background');
    await author.request('DELETE', `/posts/${deletedPost.id}`);
    for (const caption of ['Thursday', 'Friday', 'Saturday']) await createPost(author, { caption });

    await phone.setAppState('active');

    await expect(phone.page.getByRole('button', { name: '3 new posts' })).toBeVisible();
    await expect(phone.page.getByText('Tuesday')).toBeInViewport();
    await phone.pressButton('3 new posts');
    await expect(phone.page.getByText('Saturday')).toBeInViewport();
    await expect(phone.page.getByRole('button', { name: '3 new posts' })).toBeHidden();
});
