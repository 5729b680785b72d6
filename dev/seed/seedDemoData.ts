import { buildApp } from '../../server/src/buildApp';
import type { AppDependencies } from '../../server/src/dependencies';
import type { RunningApi } from '../httpClient';
import { createFollow, createFriendship, createSession } from '../memberRequests';
import { createMemoryMailer } from '../memoryMailer';
import { uploadDemoMedia } from './demoMedia';
import {
    DEMO_FRIENDSHIPS,
    DEMO_GROUPS,
    DEMO_PROFILES,
    DEMO_REQUESTS,
    type DemoMembers,
    type DemoSessions,
    type MemberName,
} from './members';
import { createSeedClock, type SeedClock } from './seedClock';
import { seedPosts } from './seedPosts';

const MEMBER_NAMES = Object.keys(DEMO_PROFILES) as MemberName[];

async function signInMembers(api: RunningApi): Promise<DemoMembers> {
    const entries = MEMBER_NAMES.map(async (name) => {
        const account = await createSession(api, `${name}@example.com`);
        return [name, { ...account, displayName: DEMO_PROFILES[name].displayName }];
    });
    return Object.fromEntries(await Promise.all(entries));
}

async function seedProfiles(members: DemoMembers): Promise<void> {
    for (const name of MEMBER_NAMES) {
        const { displayName, avatar } = DEMO_PROFILES[name];
        const avatarKey = avatar && (await uploadDemoMedia(members[name], avatar));
        await members[name].request('POST', '/me', { displayName, avatarKey });
        members[name].hasProfile = true;
    }
}

async function seedRelationships(members: DemoMembers, clock: SeedClock): Promise<void> {
    for (const { names, ageDays } of DEMO_FRIENDSHIPS) {
        clock.setAge({ days: ageDays });
        await createFriendship(members[names[0]], members[names[1]]);
    }
    for (const { follower, followee, ageHours } of DEMO_REQUESTS) {
        clock.setAge({ hours: ageHours });
        await createFollow(members[follower], members[followee]);
    }
    for (const group of DEMO_GROUPS) {
        const memberIds = group.members.map((name) => members[name].id);
        await members[group.owner].request('POST', '/groups', { name: group.name, memberIds });
    }
}

async function seedRecords(members: DemoMembers, clock: SeedClock): Promise<void> {
    await seedProfiles(members);
    await seedRelationships(members, clock);
    await seedPosts(members, clock);
    clock.setAge({ days: 1 });
    await members.elena.request('POST', '/activity/read', { readUntil: clock.now() });
}

/**
 * Signs in the demo members and, unless one of them already has a profile, creates the demo data.
 * The requests go to a temporary API on the storage of `dependencies`, with its own clock and mailer.
 */
export async function seedDemoData(dependencies: AppDependencies): Promise<DemoSessions> {
    const clock = createSeedClock();
    const mailer = createMemoryMailer();
    const app = buildApp({ ...dependencies, clock, mailer });
    try {
        const url = await app.listen({ host: '127.0.0.1', port: 0 });
        const members = await signInMembers({ url, readSignInCode: mailer.readSignInCode });
        const isSeeded = Object.values(members).some((member) => member.hasProfile);
        if (!isSeeded) await seedRecords(members, clock);
        return members;
    } finally {
        await app.close();
    }
}
