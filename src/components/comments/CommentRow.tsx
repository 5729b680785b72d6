import type { Comment } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeleteCommentMutation } from '@/api/comments';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatRelativeTime } from '@/lib/format';

interface CommentRowProps {
    comment: Comment;
    canDelete: boolean;
    onOpenAuthor(): void;
}

export function CommentRow({ comment, canDelete, onOpenAuthor }: CommentRowProps): ReactElement {
    const { author, text, createdAt } = comment;
    const { tw } = useTheme();
    const { dialogs } = useServices().device;
    const deletion = useDeleteCommentMutation();

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: 'Delete this comment?',
            message: "It is removed for everyone. You can't undo this.",
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate(comment);
    }

    return (
        <View style={[tw`flex-row gap-3 px-5 py-2.5`, deletion.isPending && tw`opacity-40`]}>
            <Touchable
                aria-label={`Posts by ${author.displayName}`}
                onPress={onOpenAuthor}
                style={tw`-mr-1.5 -mb-1.5 size-11`}>
                <Avatar user={author} size={38} />
            </Touchable>
            <View accessible style={tw`flex-1`}>
                <View style={tw`flex-row items-baseline gap-1.5`}>
                    <Text
                        variant="metadata"
                        weight="bold"
                        numberOfLines={1}
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        style={tw`shrink`}>
                        {author.displayName}
                    </Text>
                    <Text
                        variant="metadata"
                        color="label-secondary"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        {formatRelativeTime(createdAt)}
                    </Text>
                </View>
                <Text variant="caption">{text}</Text>
            </View>
            {canDelete && (
                <IconButton
                    icon="trash-outline"
                    iconSize={18}
                    color="label-tertiary"
                    accessibilityLabel={`Delete comment by ${author.displayName}`}
                    isDisabled={deletion.isPending}
                    onPress={confirmDeletion}
                    style={tw`-my-1 -mr-3 -ml-2`}
                />
            )}
        </View>
    );
}
