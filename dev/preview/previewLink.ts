import type { SettingsUpdate } from './settings';

/** Carried in the URL fragment, which the browser sends to no server. */
export interface LaunchOptions {
    session?: { token: string; userId: string; hasProfile: boolean };
    settings?: SettingsUpdate;
}

export function buildPreviewLink(url: string, { session, settings }: LaunchOptions): string {
    const parameters = new URLSearchParams();
    if (session) {
        parameters.set('token', session.token);
        parameters.set('userId', session.userId);
        if (!session.hasProfile) parameters.set('hasProfile', 'false');
    }
    if (settings) parameters.set('settings', JSON.stringify(settings));
    return `${url}#${parameters}`;
}

export function parsePreviewLink(link: string): LaunchOptions {
    const parameters = new URLSearchParams(new URL(link).hash.slice(1));
    const { token, userId, hasProfile, settings } = Object.fromEntries(parameters);
    return {
        session:
            token && userId ? { token, userId, hasProfile: hasProfile !== 'false' } : undefined,
        settings: settings ? (JSON.parse(settings) as SettingsUpdate) : undefined,
    };
}
