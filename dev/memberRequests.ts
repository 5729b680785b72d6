import type { Invite, MediaItem, VerifyCodeResponse } from '@pinfolk/contract';
import { createHttpClient, type HttpClient, type RunningApi } from './httpClient';

/** A session, with a client that sends its token. */
export interface Account extends HttpClient {
    id: string;
    email: string;
    token: string;
    hasProfile: boolean;
}

export interface Member extends Account {
    displayName: string;
}

/** For a new address, the account has no profile yet. */
export async function createSession(api: RunningApi, email: string): Promise<Account> {
    const { request } = createHttpClient(api);
    await request('POST', '/auth/code', { email });
    const body = { email, code: await api.readSignInCode(email) };
    const { token, userId, isNew } = await request<VerifyCodeResponse>(
        'POST',
        '/auth/verify',
        body,
    );
    return { id: userId, email, token, hasProfile: !isNew, ...createHttpClient(api, token) };
}

export async function getInviteToken(member: Member): Promise<string> {
    return (await member.request<Invite>('GET', '/me/invite')).token;
}

/** Makes `follower` scan the code of `followee`. */
export async function createFollow(follower: Member, followee: Member): Promise<void> {
    await follower.request('POST', '/follow', { token: await getInviteToken(followee) });
}

export async function createFriendship(first: Member, second: Member): Promise<void> {
    await createFollow(first, second);
    await createFollow(second, first);
}

export function createUploadBody(content: Buffer): FormData {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(content)]), 'upload');
    return body;
}

export function uploadMedia(member: Member, content: Buffer, query = ''): Promise<MediaItem> {
    return member.request('POST', `/media${query}`, createUploadBody(content));
}
