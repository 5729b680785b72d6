// Each operation sends a request, which the API may refuse, and applies the rules to the model.
import { randomUUID } from 'node:crypto';
import { FAKE_CITIES } from '../fakes/geocoder';
import { buildPlaceInput } from './apiQueries';
import { createGroup, createPost, getInviteToken, type Member } from './factories';
import type { ModelPost, VisibilityModel } from './visibilityModel';

interface OperationContext {
    model: VisibilityModel;
    members: Member[];
    actor: Member;
    target: Member;
    /** An existing post, which may be deleted, and its author. */
    post: ModelPost;
    author: Member;
    /** Selects a subset of a list. */
    bitmask: number;
}

function selectSubset<Item>(items: Item[], bitmask: number) {
    return items.filter((_item, index) => bitmask & (1 << index));
}

function listGroups(model: VisibilityModel, owner: Member) {
    return model.groups.filter((group) => group.ownerId === owner.id);
}

function selectFriendIds({ model, members, bitmask }: OperationContext, owner: Member) {
    const friends = members.filter((member) => model.areFriends(owner.id, member.id));
    return selectSubset(friends, bitmask).map((friend) => friend.id);
}

function selectAudience({ model, bitmask }: OperationContext, author: Member) {
    if (bitmask % 3 === 0) return { audience: 'all' as const, body: { audience: 'all' as const } };
    const groups = selectSubset(listGroups(model, author), bitmask);
    return {
        audience: groups,
        body: { audience: 'groups' as const, groupIds: groups.map(({ id }) => id) },
    };
}

export const OPERATIONS = {
    async followMember({ model, actor, target }) {
        await actor.send('POST', '/follow', { token: await getInviteToken(target) });
        model.addFollow(actor.id, target.id);
    },
    async unfollowMember({ model, actor, target }) {
        await actor.send('DELETE', `/friends/${target.id}`);
        model.removeFriendship(actor.id, target.id);
    },
    async blockMember({ model, actor, target }) {
        await actor.send('POST', '/block', { userId: target.id });
        model.addBlock(actor.id, target.id);
    },
    async unblockMember({ model, actor, target }) {
        await actor.send('DELETE', `/block/${target.id}`);
        model.removeBlock(actor.id, target.id);
    },
    async exchangeFollows(context) {
        await OPERATIONS.followMember(context);
        await OPERATIONS.followMember({ ...context, actor: context.target, target: context.actor });
    },
    async addGroup(context) {
        const { model, actor } = context;
        const memberIds = selectFriendIds(context, actor);
        const { id } = await createGroup(actor, { memberIds });
        model.groups.push({ id, ownerId: actor.id, memberIds });
    },
    async editGroup(context) {
        const [group] = listGroups(context.model, context.author);
        if (!group) return;
        group.memberIds = selectFriendIds(context, context.author);
        await context.author.send('PATCH', `/groups/${group.id}`, { memberIds: group.memberIds });
    },
    async deleteGroup({ model, author }) {
        const [group] = listGroups(model, author);
        if (!group) return;
        await author.send('DELETE', `/groups/${group.id}`);
        group.memberIds = [];
        model.groups = model.groups.filter((otherGroup) => otherGroup !== group);
    },
    async publishPost(context) {
        const { model, actor } = context;
        const { audience, body } = selectAudience(context, actor);
        const { id, media } = await createPost(actor, {
            ...body,
            place: buildPlaceInput(FAKE_CITIES.lisbon),
        });
        const fields = { id, authorId: actor.id, mediaKey: media[0].key, audience };
        model.posts.unshift({ ...fields, isDeleted: false, likerIds: [], commenterIds: [] });
    },
    async editAudience(context) {
        const { audience, body } = selectAudience(context, context.author);
        await context.author.send('PATCH', `/posts/${context.post.id}`, body);
        context.post.audience = audience;
    },
    async deletePost({ actor, post }) {
        await actor.send('DELETE', `/posts/${post.id}`);
        if (actor.id === post.authorId) post.isDeleted = true;
    },
    async addLikes({ model, members, post, bitmask }) {
        for (const { id, send } of selectSubset(members, bitmask)) {
            await send('PUT', `/posts/${post.id}/like`);
            if (model.canViewPost(id, post) && !post.likerIds.includes(id))
                post.likerIds.unshift(id);
        }
    },
    async removeLike({ actor, post }) {
        await actor.send('DELETE', `/posts/${post.id}/like`);
        post.likerIds = post.likerIds.filter((likerId) => likerId !== actor.id);
    },
    async addComments({ model, members, post, bitmask }) {
        for (const { id, send } of selectSubset(members, bitmask)) {
            await send('POST', `/posts/${post.id}/comments`, { id: randomUUID(), text: 'Lovely' });
            if (model.canViewPost(id, post)) post.commenterIds.unshift(id);
        }
    },
} satisfies Record<string, (context: OperationContext) => Promise<void>>;
