import { buildFollowLink, type Invite } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useProfileQuery } from '@/api/profile';
import { Avatar } from '@/components/ui/Avatar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { describeInviteExpiry } from '@/lib/inviteLink';

const CARD_PADDING = 36;

/** Render it in the light theme: scanners expect a dark code on white. */
export function QrCard({ invite }: { invite: Invite | undefined }): ReactElement {
    const { tw, colors } = useTheme();
    const { width, height } = useWindowDimensions();
    const profile = useProfileQuery().data;
    const isCompact = useIsCompactHeight();
    const avatarSize = isCompact ? 56 : 80;
    const codeSize = Math.round(Math.min(width * 0.6, height * 0.29));

    return (
        <View
            style={[
                tw`items-center rounded-3xl bg-canvas px-4 ${isCompact ? 'gap-2.5 pb-3' : 'gap-4 pb-6'}`,
                { width: codeSize + 2 * CARD_PADDING, marginTop: avatarSize / 2 },
            ]}>
            <View style={{ height: avatarSize, marginTop: -avatarSize / 2, marginBottom: -4 }}>
                {profile && (
                    <Avatar
                        user={profile}
                        size={avatarSize}
                        border={{ color: 'white', width: 4 }}
                    />
                )}
            </View>
            <Text
                variant="header"
                isCentered
                numberOfLines={isCompact ? 1 : 2}
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                style={tw`min-h-6 max-w-full`}>
                {profile?.displayName}
            </Text>
            {invite ? (
                <View accessible role="img" aria-label="Your QR code">
                    <QRCode
                        value={buildFollowLink(invite.token)}
                        size={codeSize}
                        color={colors['on-primary']}
                    />
                </View>
            ) : (
                <Skeleton style={{ width: codeSize, height: codeSize }} />
            )}
            <Text
                variant="metadata"
                color="label-secondary"
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                isCentered>
                {invite ? describeInviteExpiry(invite.expiresAt) : 'Loading your code'}
            </Text>
        </View>
    );
}
