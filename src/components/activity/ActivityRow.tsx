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
import { formatRelativeTime } from '@/lib/format';
import { buildFriendHref, buildPostHref } from '@/lib/routes';

const ICONS_BY_TYPE = { like: 'heart', comment: 'chatbubble', friend: 'people' } as const;

function describeAction({ type, text }: ActivityItem): string {
    if (type === 'comment') return `commented: ${text}`;
    return type === 'like' ? 'liked your post' : 'is now your friend';
}

function buildItemHref({ type, postId, user }: ActivityItem): Href {
    if (postId === null) return buildFriendHref(user.id);
    return buildPostHref(postId, type === 'comment' ? { sheet: 'comments' } : {});
}

export function ActivityRow({ item }: { item: ActivityItem }): ReactElement {
    const { user, thumbnailKey, isUnread } = item;
    const { tw } = useTheme();
    const background = isUnread ? 'primary-fill' : 'canvas';
    const action = describeAction(item);
    const time = formatRelativeTime(item.createdAt);

    return (
        <Touchable
            aria-label={`${user.displayName} ${action}, ${time}`}
            onPress={() => router.push(buildItemHref(item))}
            style={tw`flex-row items-center gap-3.5 px-5 py-3 bg-${background}`}>
            <View>
                <Avatar user={user} size={46} />
                <View
                    style={tw`absolute -right-1.5 -bottom-1.5 size-6 items-center justify-center rounded-full border-2 bg-primary border-${background}`}>
                    <Icon name={ICONS_BY_TYPE[item.type]} size={12} color="on-primary" />
                </View>
            </View>
            <View style={tw`flex-1`}>
                <Text variant="caption" numberOfLines={3}>
                    <Text variant="caption" weight="semibold">
                        {user.displayName}
                    </Text>{' '}
                    {action}
                </Text>
                <Text variant="metadata" color="label-secondary">
                    {time}
                </Text>
            </View>
            {thumbnailKey === null ? (
                <Icon name="chevron-forward" size={18} color="label-tertiary" />
            ) : (
                <MediaImage
                    mediaKey={thumbnailKey}
                    size="thumbnail"
                    style={tw`size-12 rounded-xl bg-fill`}
                />
            )}
        </Touchable>
    );
}
