import { buildFollowLink } from '@pinfolk/contract';
import { describeInviteExpiry, parseInviteToken } from './inviteLink';

const token = 'Ab3_x-9QwErTyUiOpAsDfG';

test.each([
    buildFollowLink(token),
    ` app://follow/?t=${token}\n`,
    `app://follow?utm_source=chat&t=${token}&x=1`,
    `https://pinfolk.example/invite/${token}?fbclid=1`,
])('reads the token of %j', (link) => {
    expect(parseInviteToken(link)).toBe(token);
});

test.each([
    'WIFI:S:Home;T:WPA;P:secret;;',
    'https://chat.example/invite/short',
    `https://example.com/?next=app://follow?t=${token}`,
    `app://settings?t=${token}`,
    '',
])('finds no token in %j', (text) => {
    expect(parseInviteToken(text)).toBeNull();
});

test.each([
    ['2027-01-08T11:59:58Z', 'Valid for 7 more days'],
    ['2027-01-03T06:00:00Z', 'Valid for 1 more day'],
    ['2027-01-01T17:00:00Z', 'Valid for 5 more hours'],
    ['2027-01-01T12:10:00Z', 'Expires in a few minutes'],
    ['2027-01-01T11:59:00Z', 'This code has expired'],
])('describes an expiry at %s as "%s"', (expiresAt, expected) => {
    expect(describeInviteExpiry(expiresAt, new Date('2027-01-01T12:00:00Z'))).toBe(expected);
});
