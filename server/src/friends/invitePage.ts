import { buildFollowLink, INVITE_LIFETIME_DAYS } from '@pinfolk/contract';
import { isWellFormedInviteToken } from './inviteService';

const STYLESHEET = `
    body { margin: 0; min-height: 100dvh; display: grid; place-items: center; color: #fff;
        background: linear-gradient(#083344, #000 65%); font: 17px/1.45 system-ui, sans-serif; }
    main { max-width: 340px; padding: 32px 24px; text-align: center; text-wrap: balance; }
    svg { width: 64px; fill: #22d3ee; }
    circle { fill: none; stroke: #000; stroke-width: 4.5; }
    h1 { margin: 16px 0 12px; font-size: 30px; line-height: 1.15; letter-spacing: -0.02em; }
    p { margin: 0; color: #c4c9d1; }
    a { display: block; margin: 32px 0 20px; padding: 15px; border-radius: 999px;
        background: #22d3ee; color: #000; font-weight: 600; text-decoration: none; }
    a:active { opacity: 0.8; }
    small { display: block; color: #9ca3af; font-size: 14px; }`;

function renderContent(token: string): string {
    if (!isWellFormedInviteToken(token)) {
        return `<h1>This link isn't complete</h1>
            <p>Ask your friend to send their Pinfolk invite again.</p>`;
    }
    return `<h1>A friend invited you to Pinfolk</h1>
        <p>Share photos, videos and places, only with people who follow you back.</p>
        <a href="${buildFollowLink(token)}">Open in Pinfolk</a>
        <small>No app yet? Install Pinfolk, then open this link again.
            Invites last ${INVITE_LIFETIME_DAYS} days.</small>`;
}

/** Looks nothing up, so the page reveals neither the inviter nor whether `token` is valid. */
export function renderInvitePage(token: string): string {
    return `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Join me on Pinfolk</title>
    <style>${STYLESHEET}</style>
</head>
<body>
    <main>
        <svg viewBox="0 0 64 78" aria-hidden="true">
            <path d="M32 0C14.3 0 0 14 0 31.4 0 49 17.5 65.5 32 78 46.5 65.5 64 49 64 31.4 64 14 49.7 0 32 0Z"/>
            <circle cx="24" cy="31" r="11.5"/><circle cx="40" cy="31" r="11.5"/>
        </svg>
        ${renderContent(token)}
    </main>
</body>
</html>`;
}
