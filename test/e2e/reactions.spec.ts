import { randomUUID } from 'node:crypto';
import type { Phone } from '../playwright/phone';
import { createFriends, createFriendship, createMember, createPost } from '../support/factories';
import { expect, test } from './fixtures';

async function closeSheet(phone: Phone) {
    await phone.pressButton('Close');
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

async function likeAndComment(phone: Phone, text: string) {
    await phone.pressButton('Like, 0 likes');
    await phone.pressButton('0 comments');
    await phone.page.getByRole('textbox', { name: 'Comment' }).fill(text);
    await phone.pressButton('Send comment');
    await expect(phone.page.getByRole('heading', { name: '1 comment' })).toBeVisible();
    await closeSheet(phone);
}

/** Returns the text of the post's likes sheet and comments sheet. */
async function readReactions(phone: Phone) {
    const { page } = phone;
    async function readSheet(title: RegExp) {
        const sheet = page
            .getByRole('dialog')
            .filter({ has: page.getByRole('heading', { name: title }) });
        await expect(sheet).toBeVisible();
        await expect(sheet.getByRole('progressbar')).toBeHidden();
        const text = await sheet.innerText();
        await closeSheet(phone);
        return text;
    }

    await phone.pressButton(/^\d+ comments?$/);
    const comments = await readSheet(/comment/i);
    await phone.pressButton('More');
    await phone.pressButton('See who liked');
    return { comments, likes: await readSheet(/^Likes$/) };
}

test('two friends of the author who are strangers see nothing of each other', async ({
    api,
    openApp,
}) => {
    const { author: ana, friend: ben } = await createFriends(api);
    const cleo = await createMember(api, 'Cleo');
    await createFriendship(ana, cleo);
    const post = await createPost(ana);
    await ben.request('PUT', `/posts/${post.id}/like`);
    await ben.request('POST', `/posts/${post.id}/comments`, {
        id: randomUUID(),
        text: 'What a view',
    });
    const cleoPhone = await openApp({ member: cleo });
    await likeAndComment(cleoPhone, 'Take me along');

    const benPhone = await openApp({ member: ben });
    const benReactions = await readReactions(benPhone);
    const cleoReactions = await readReactions(cleoPhone);
    const anaReactions = await readReactions(await openApp({ member: ana }));

    expect(benReactions.comments).toMatch(/1 comment.*Ben.*What a view/s);
    expect(benReactions.comments + benReactions.likes).not.toMatch(/Cleo|Take me along/);
    expect(cleoReactions.comments).toMatch(/1 comment.*Cleo.*Take me along/s);
    expect(cleoReactions.comments + cleoReactions.likes).not.toMatch(/Ben|What a view/);
    await expect(benPhone.page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
    expect(anaReactions.comments).toMatch(/2 comments.*Take me along.*What a view/s);
    expect(anaReactions.likes).toMatch(/Cleo.*Ben/s);
});
