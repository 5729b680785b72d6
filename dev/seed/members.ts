import type { Member } from '../memberRequests';

export type MemberName = 'elena' | 'maya' | 'jonas' | 'rosa' | 'haruka' | 'maxi' | 'amir' | 'priya';
export type DemoMembers = Record<MemberName, Member>;
export type DemoSessions = Record<
    MemberName,
    Pick<Member, 'id' | 'email' | 'displayName' | 'token' | 'hasProfile'>
>;

/** A member's address is `<name>@example.com`. `avatar` is a file in `media/`. */
export const DEMO_PROFILES: Record<MemberName, { displayName: string; avatar?: string }> = {
    elena: { displayName: 'Elena Voss', avatar: 'avatar-sunflower.jpg' },
    maya: { displayName: 'Maya Okafor', avatar: 'avatar-balloon.jpg' },
    jonas: { displayName: 'Jonas Lind', avatar: 'avatar-dog.jpg' },
    rosa: { displayName: 'Rosa Silva' },
    haruka: { displayName: '佐藤 はるか', avatar: 'avatar-cat.jpg' },
    maxi: { displayName: 'Maximiliane von Hohenberg-Castellanos' },
    amir: { displayName: 'Amir Khan' },
    priya: { displayName: 'Priya Nair', avatar: 'avatar-parrot.jpg' },
};

export const DEMO_FRIENDSHIPS: { names: [MemberName, MemberName]; ageDays: number }[] = [
    { names: ['elena', 'jonas'], ageDays: 160 },
    { names: ['elena', 'maya'], ageDays: 152 },
    { names: ['maya', 'jonas'], ageDays: 140 },
    { names: ['elena', 'rosa'], ageDays: 121 },
    { names: ['maya', 'rosa'], ageDays: 120 },
    { names: ['jonas', 'rosa'], ageDays: 104 },
    { names: ['elena', 'maxi'], ageDays: 88 },
    { names: ['jonas', 'maxi'], ageDays: 88 },
    { names: ['maya', 'haruka'], ageDays: 70 },
    { names: ['maya', 'amir'], ageDays: 45 },
    { names: ['elena', 'haruka'], ageDays: 4 },
];

/** Follows that are not returned. */
export const DEMO_REQUESTS: { follower: MemberName; followee: MemberName; ageHours: number }[] = [
    { follower: 'priya', followee: 'elena', ageHours: 50 },
    { follower: 'amir', followee: 'elena', ageHours: 3 },
];

export const DEMO_GROUPS: { owner: MemberName; name: string; members: MemberName[] }[] = [
    { owner: 'elena', name: 'Family', members: ['jonas', 'maxi'] },
    { owner: 'elena', name: 'Best Friends', members: ['maya', 'rosa', 'jonas'] },
    { owner: 'elena', name: 'Work', members: ['haruka', 'rosa'] },
    { owner: 'jonas', name: 'Family', members: ['elena', 'maxi'] },
    { owner: 'rosa', name: 'Best Friends', members: ['elena', 'maya'] },
];
