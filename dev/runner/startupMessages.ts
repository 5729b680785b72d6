import { METRO_PORT, PREVIEW_PORT } from '../ports';
import { buildPreviewLink } from '../preview/previewLink';
import type { DemoSessions } from '../seed/members';
import { MEDIA_DIRECTORY } from './developmentApi';
import type { HostConfig } from './hostConfig';

export function describeStorage(databaseUrl: string | undefined): string {
    return databaseUrl
        ? `Using PostgreSQL at DATABASE_URL, with media in ${MEDIA_DIRECTORY}.`
        : 'Using the fake API, which keeps nothing after exit. Set DATABASE_URL to use PostgreSQL.';
}

export function describeServers(hostConfig: HostConfig, sessions: DemoSessions): string {
    const { isLan, publicHost, apiUrl } = hostConfig;
    const previewUrl = `http://${publicHost}:${PREVIEW_PORT}/`;
    const memberLines = Object.values(sessions).flatMap((member) => [
        `  ${member.displayName} <${member.email}>`,
        `    ${buildPreviewLink(previewUrl, { session: { ...member, userId: member.id } })}`,
    ]);

    return [
        '',
        `API      ${apiUrl}/`,
        `Metro    http://${publicHost}:${METRO_PORT}/  for the development build`,
        `Preview  ${previewUrl}  for a browser`,
        isLan
            ? 'Every device on this network can reach these servers.'
            : 'Loopback only. A physical phone needs `npm run dev -- --lan`.',
        '',
        'Signed-in preview links (the first load takes about a minute):',
        ...memberLines,
        '',
        'Sign-in codes print here. Ctrl-C stops everything.',
        '',
    ].join('\n');
}
