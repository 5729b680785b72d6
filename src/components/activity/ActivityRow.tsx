import type { ActivityItem } from '@pinfolk/contract';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { formatRelativeTime } from '@/lib/format';
import { buildFriendHref, buildPostHref } from '@/lib/routes';

const PRESENTATIONS = {
    like: { icon: 'heart', action: 'liked your post' },
    comment: { icon: 'chatbubble', action: 'commented' },
    friend: { icon: 'people', action: 'is now your friend' },
} as const;

function buildItemHref({ type, postId, user }: ActivityItem): Href {
    if (postId === null) return buildFriendHref(user.id);
    return buildPostHref(postId, type === 'comment' ? { sheet: 'comments' } : {});
}

export function ActivityRow({ item }: { item: ActivityItem }): ReactElement {
    const { user, text, thumbnailKey, isUnread } = item;
    const { tw } = useTheme();
    const isCompact = useIsCompactWidth();
    const background = isUnread ? 'primary-fill' : 'canvas';
    const { icon, action } = PRESENTATIONS[item.type];
    const time = formatRelativeTime(item.createdAt);

    return (
        <Touchable
            aria-label={`${user.displayName} ${action}${text === null ? '' : `: ${text}`}, ${time}`}
            onPress={() => router.navigate(buildItemHref(item))}
            style={tw`flex-row items-center gap-3.5 px-5 py-3 bg-${background}`}>
            <View>
                <Avatar user={user} size={46} />
                <View
                    style={tw`absolute -right-1.5 -bottom-1.5 size-6 items-center justify-center rounded-full border-2 bg-primary border-${background}`}>
                    <Icon name={icon} size={12} color="on-primary" />
                </View>
            </View>
            <View style={tw`flex-1`}>
                <Text variant="caption" weight="semibold" numberOfLines={1}>
                    {user.displayName}
                </Text>
                <Text variant="caption">
                    {action}{' '}
                    <Text variant="caption" color="label-secondary">
                        {time.replaceAll(' ', '\u00a0')}
                    </Text>
                </Text>
                {text !== null && (
                    <Text variant="caption" color="label-secondary" numberOfLines={2}>
                        {text}
                    </Text>
                )}
            </View>
            {thumbnailKey !== null && !isCompact && (
                <MediaImage
                    mediaKey={thumbnailKey}
                    size="thumbnail"
                    style={tw`size-12 rounded-xl bg-fill`}
                />
            )}
        </Touchable>
    );
}
