import { randomUUID } from 'node:crypto';
import type { Comment, Coordinates, PinList, PostPage } from '@pinfolk/contract';
import {
    createFriendship,
    createMember,
    type Account,
    type Member,
    type RunningApi,
} from './factories';

export const WORLD_BBOX = 'bbox=-180,-90,180,90';

export function buildPlaceInput({ lat, lon }: Coordinates, name = '') {
    return { lat, lon, name, source: 'search' as const };
}

export function getCityPath(city: { key: string }) {
    return `/city/${encodeURIComponent(city.key)}`;
}

export async function createFriendOf(api: RunningApi, member: Member, displayName = 'Cleo') {
    const friend = await createMember(api, displayName);
    await createFriendship(member, friend);
    return friend;
}

export function createComment(writer: Account, postId: string, text = 'Lovely') {
    return writer.request<Comment>('POST', `/posts/${postId}/comments`, { id: randomUUID(), text });
}

/** Follows `nextCursor` to the last page. */
export async function readAllPages<Page = any>(viewer: Account, path: string) {
    const pages = [await viewer.request('GET', path)];
    while (pages.at(-1).nextCursor !== null) {
        pages.push(await viewer.request('GET', `${path}?cursor=${pages.at(-1).nextCursor}`));
    }
    return pages as Page[];
}

export async function listPostIds(viewer: Account, path = '/feed') {
    const pages = await readAllPages<PostPage>(viewer, path);
    return pages.flatMap((page) => page.posts).map((post) => post.id);
}

export async function listPinPostIds(viewer: Account, path = `/map?${WORLD_BBOX}`) {
    const { pins } = await viewer.request<PinList>('GET', path);
    return pins.map((pin) => pin.postId);
}

export async function listFriendIds(member: Account): Promise<string[]> {
    const { friends } = await member.request('GET', '/friends');
    return friends.map((friend) => friend.id);
}

export async function listRequesterIds(member: Account): Promise<string[]> {
    const { requests } = await member.request('GET', '/requests');
    return requests.map((request) => request.user.id);
}
