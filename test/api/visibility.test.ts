import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpApi } from '../support/apiHarness';
import { getCityPath, listPinPostIds, listPostIds, readAllPages } from '../support/apiQueries';
import { createMember, type Member } from '../support/factories';
import { VisibilityModel, type ModelPost } from '../support/visibilityModel';
import { OPERATIONS } from '../support/visibilityOperations';

const api = await setUpApi();

const MEMBER_COUNT = 5;
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function generateSteps(stepCount: number, operationNames: string[], actorCount = MEMBER_COUNT) {
    const step = fc.record({
        operationName: fc.constantFrom(...operationNames),
        actorIndex: fc.nat(actorCount - 1),
        targetOffset: fc.integer({ min: 1, max: MEMBER_COUNT - 1 }),
        postIndex: fc.nat(11),
        bitmask: fc.nat(2 ** MEMBER_COUNT - 1),
    });
    return fc.array(step, { minLength: stepCount, maxLength: stepCount });
}

/** Gives the random steps friendships, groups, posts and reactions to act on. */
const initialSteps = fc
    .tuple(
        generateSteps(12, ['exchangeFollows']),
        generateSteps(4, ['addGroup'], 2),
        generateSteps(3, ['publishPost'], 2),
        generateSteps(6, ['addLikes', 'addComments']),
    )
    .map((stepLists) => stepLists.flat());

function runStep(model: VisibilityModel, members: Member[], step) {
    const post = model.posts[step.postIndex % model.posts.length];
    return OPERATIONS[step.operationName]({
        model,
        members,
        actor: members[step.actorIndex],
        target: members[(step.actorIndex + step.targetOffset) % MEMBER_COUNT],
        post,
        author: members.find((member) => member.id === post?.authorId),
        bitmask: step.bitmask,
    });
}

async function checkPost(model: VisibilityModel, viewer: Member, post: ModelPost) {
    const path = `/posts/${post.id}`;
    const paths = [path, `${path}/likes`, `${path}/comments`, `/media/${post.mediaKey}`];
    const responses = await Promise.all(paths.map((url) => api.injectRequest(viewer, 'GET', url)));

    const isVisible = model.canViewPost(viewer.id, post);
    expect(responses.map(({ status }) => status)).toEqual(paths.map(() => (isVisible ? 200 : 404)));
    if (!isVisible) return;

    const likerIds = model.filterVisibleWriters(viewer.id, post, post.likerIds);
    const commenterIds = model.filterVisibleWriters(viewer.id, post, post.commenterIds);
    const [details, { users }, { comments }] = responses.map(({ body }) => body);
    expect(users.map((user) => user.id)).toEqual(likerIds);
    expect(comments.map((comment) => comment.author.id)).toEqual(commenterIds.slice(0, 20));
    expect(details).toMatchObject({
        isLikedByViewer: likerIds.includes(viewer.id),
        likeCount: likerIds.length,
        commentCount: commenterIds.length,
    });
}

async function checkLists(model: VisibilityModel, viewer: Member) {
    const expectedIds = model.posts
        .filter((post) => model.canViewPost(viewer.id, post))
        .map(({ id }) => id);

    expect(await listPostIds(viewer)).toEqual(expectedIds);
    expect(await listPostIds(viewer, getCityPath(FAKE_CITIES.lisbon))).toEqual(expectedIds);
    expect(await listPinPostIds(viewer)).toEqual(expectedIds);
}

async function checkActivity(model: VisibilityModel, viewer: Member, members: Member[]) {
    const friends = members.filter((member) => model.areFriends(viewer.id, member.id));
    const expectedEvents = friends.map((friend) => `friend ${friend.id} null`);
    for (const post of model.posts.filter(({ authorId }) => authorId === viewer.id)) {
        for (const [type, writerIds] of Object.entries({
            like: post.likerIds,
            comment: post.commenterIds,
        })) {
            const otherIds = writerIds.filter((writerId) => writerId !== viewer.id);
            const visibleIds = model.filterVisibleWriters(viewer.id, post, otherIds);
            expectedEvents.push(...visibleIds.map((writerId) => `${type} ${writerId} ${post.id}`));
        }
    }

    const items = (await readAllPages(viewer, '/activity')).flatMap((page) => page.items);
    const events = items.map(({ type, user, postId }) => `${type} ${user.id} ${postId}`);
    expect(events.sort()).toEqual(expectedEvents.sort());
}

test.each(SEEDS)('every read agrees with the model after each step of seed %i', async (seed) => {
    const randomSteps = generateSteps(16, Object.keys(OPERATIONS));

    const property = fc.asyncProperty(initialSteps, randomSteps, async (setupSteps, steps) => {
        const model = new VisibilityModel();
        const members = await Promise.all(
            Array.from({ length: MEMBER_COUNT }, () => createMember(api)),
        );
        for (const step of setupSteps) await runStep(model, members, step);

        for (const step of steps) {
            await runStep(model, members, step);
            const checks = members.flatMap((viewer) => [
                checkLists(model, viewer),
                checkActivity(model, viewer, members),
                ...model.posts.map((post) => checkPost(model, viewer, post)),
            ]);
            await Promise.all(checks);
        }
    });

    // Shrinking would replay hundreds of sequences and exceed the test's timeout.
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
});
