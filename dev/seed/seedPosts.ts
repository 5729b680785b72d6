import { randomUUID } from 'node:crypto';
import type { CreatePostBody, GroupList } from '@pinfolk/contract';
import type { Member } from '../memberRequests';
import { uploadDemoMedia } from './demoMedia';
import type { DemoPost } from './demoPost';
import { ELENA_POSTS } from './elenaPosts';
import { FRIEND_POSTS } from './friendPosts';
import type { DemoMembers } from './members';
import { DEMO_PLACES } from './places';
import type { SeedClock } from './seedClock';

const LIKE_INTERVAL_MINUTES = 23;
const COMMENT_INTERVAL_MINUTES = 31;

type PostMedia = CreatePostBody['media'];

async function uploadItem(author: Member, fileName: string): Promise<PostMedia[number]> {
    const key = await uploadDemoMedia(author, fileName);
    if (!fileName.endsWith('.mp4')) return { key };
    return {
        key,
        posterKey: await uploadDemoMedia(author, fileName.replace('.mp4', '-poster.jpg')),
    };
}

async function publishPost(author: Member, post: DemoPost, media: PostMedia): Promise<string> {
    const { groups } = await author.request<GroupList>('GET', '/groups');
    const body: CreatePostBody = {
        id: randomUUID(),
        caption: post.caption,
        media,
        place: post.place && { ...DEMO_PLACES[post.place], source: 'search' },
        audience: post.group ? 'groups' : 'all',
        groupIds: groups.filter(({ name }) => name === post.group).map(({ id }) => id),
    };
    await author.request('POST', '/posts', body);
    return body.id;
}

export async function seedPosts(members: DemoMembers, clock: SeedClock): Promise<void> {
    // Uploads are the slow part and run concurrently; the rest is sequential because it sets `clock`.
    const uploadedPosts = await Promise.all(
        [...ELENA_POSTS, ...FRIEND_POSTS].map(async (post) => {
            const uploads = post.files.map((fileName) =>
                uploadItem(members[post.author], fileName),
            );
            return { post, media: await Promise.all(uploads) };
        }),
    );

    for (const { post, media } of uploadedPosts) {
        const { author, age, likes = [], comments = [] } = post;
        clock.setAge(age);
        const postId = await publishPost(members[author], post, media);

        for (const [index, name] of likes.entries()) {
            clock.setAge({ ...age, minutes: -(index + 1) * LIKE_INTERVAL_MINUTES });
            await members[name].request('PUT', `/posts/${postId}/like`);
        }
        for (const [index, [name, text]] of comments.entries()) {
            clock.setAge({ ...age, minutes: -(index + 1) * COMMENT_INTERVAL_MINUTES });
            await members[name].request('POST', `/posts/${postId}/comments`, {
                id: randomUUID(),
                text,
            });
        }
    }
}
