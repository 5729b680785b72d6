import type { Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGroupsQuery } from '@/api/groups';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { describePostAudience } from '@/lib/postText';
import { buildEditPostHref } from '@/lib/routes';

/** Tells the author who can see the post, and opens Edit post. */
export function AudienceRow({ post }: { post: Post }): ReactElement {
    const { tw } = useTheme();
    const groups = useGroupsQuery().data;

    return (
        <Touchable
            onPress={() => router.push(buildEditPostHref(post.id))}
            style={tw`min-h-11 flex-row items-center gap-2 px-5`}>
            <Icon name="lock-closed" size={14} color="label-secondary" />
            <Text variant="metadata" color="label-secondary" numberOfLines={2} style={tw`flex-1`}>
                {describePostAudience(post, groups)}
            </Text>
            <Text variant="caption" weight="semibold" color="primary-text">
                Edit
            </Text>
        </Touchable>
    );
}
