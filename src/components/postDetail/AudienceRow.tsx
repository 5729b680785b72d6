import type { Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGroupsQuery } from '@/api/groups';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { describeAudience } from '@/lib/audience';
import { buildEditPostHref } from '@/lib/routes';

/** Tells the author who can see the post, and opens Edit post. Others see nothing. */
export function AudienceRow({ post }: { post: Post }): ReactElement | null {
    const { tw } = useTheme();
    const groups = useGroupsQuery().data;
    const { audience, groupIds = [] } = post;
    if (!audience) return null;
    const audienceText = describeAudience({ audience, groupIds }, groups);

    return (
        <Touchable
            aria-label={`Edit post, audience: ${audienceText}`}
            onPress={() => router.navigate(buildEditPostHref(post.id))}
            style={tw`hairline-t min-h-11 flex-row items-center gap-2 border-separator px-5`}>
            <Icon name="lock-closed" size={14} color="label-secondary" />
            <Text
                variant="caption"
                color="label-secondary"
                numberOfLines={2}
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                style={tw`flex-1`}>
                {audienceText}
            </Text>
            <Text
                variant="caption"
                weight="semibold"
                color="primary-text"
                maxFontScale={MAX_CONTROL_FONT_SCALE}>
                Edit
            </Text>
        </Touchable>
    );
}
