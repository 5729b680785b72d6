import type { UserSummary } from '@pinfolk/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AVATAR_COLORS, type ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { getInitials } from '@/lib/names';
import { MediaImage } from './MediaImage';
import { Text } from './Text';

const CORNER_RADIUS_RATIO = 0.3;
const FONT_SIZE_RATIO = 0.36;

interface AvatarProps {
    user: UserSummary;
    size?: number;
    border?: { color: ColorName; width: number };
    /** An overlay, clipped to the avatar's shape. */
    children?: ReactNode;
}

function getAvatarColor(userId: string): string | undefined {
    return AVATAR_COLORS[parseInt(userId.slice(-4), 16) % AVATAR_COLORS.length];
}

/** Decorative: the member's name is always shown or announced beside it. */
export function Avatar({ user, size = 44, border, children }: AvatarProps): ReactElement {
    const { tw, colors } = useTheme();
    const borderWidth = border?.width ?? 0;
    const radius = size * CORNER_RADIUS_RATIO;
    const fontSize = Math.round((size - 2 * borderWidth) * FONT_SIZE_RATIO);

    return (
        <View
            aria-hidden
            style={{
                width: size,
                height: size,
                padding: borderWidth,
                borderRadius: radius,
                backgroundColor: border && colors[border.color],
            }}>
            <View
                style={[
                    tw`flex-1 items-center justify-center overflow-hidden`,
                    {
                        borderRadius: radius - borderWidth,
                        backgroundColor: getAvatarColor(user.id),
                    },
                ]}>
                <Text
                    weight="bold"
                    color="white"
                    maxFontScale={1}
                    style={{ fontSize, lineHeight: fontSize * 1.3 }}>
                    {getInitials(user.displayName)}
                </Text>
                {user.avatarKey !== null && (
                    <MediaImage
                        mediaKey={user.avatarKey}
                        size="thumbnail"
                        style={tw`absolute inset-0`}
                    />
                )}
                {children}
            </View>
        </View>
    );
}
