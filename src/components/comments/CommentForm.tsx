import {
    commentTextSchema,
    countGraphemes,
    MAX_COMMENT_LENGTH,
    normalizeMultilineText,
    type Post,
} from '@pinfolk/contract';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useCreateCommentMutation } from '@/api/comments';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useUserId } from '@/hooks/useUserId';
import { describeCommentAudience } from '@/lib/postText';

const KEYBOARD_GAP = 8;

function describeTextError(text: string): string | undefined {
    if (text === '' || commentTextSchema.safeParse(text).success) return undefined;
    const characterCount = countGraphemes(text);
    return characterCount > MAX_COMMENT_LENGTH
        ? `Use ${MAX_COMMENT_LENGTH} characters or fewer. This has ${characterCount}.`
        : "This comment has a hidden character that can't be sent.";
}

export function CommentForm({ post, onSent }: { post: Post; onSent(): void }): ReactElement {
    const { tw, colors } = useTheme();
    const { commentDraftStore } = useServices();
    const draft = useStore(commentDraftStore, (drafts) => drafts[post.id]);
    const creation = useCreateCommentMutation(post.id);
    const userId = useUserId();
    const bottomPadding = useBottomPadding();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

    const text = normalizeMultilineText(draft?.text ?? '');
    const textError = describeTextError(text);
    const hasFailed = creation.isError && creation.variables.id === draft?.id;
    const errorMessage = hasFailed ? "This wasn't sent. Try again." : textError;

    return (
        <View
            style={[
                tw`hairline-t gap-2 border-separator px-5 pt-2.5`,
                { paddingBottom: isKeyboardVisible ? KEYBOARD_GAP : bottomPadding },
            ]}>
            {/* One line for both, so that the form fits above the keyboard of a small phone. */}
            {errorMessage === undefined ? (
                <View style={tw`flex-row items-center gap-1.5`}>
                    <Icon name="lock-closed" size={12} color="label-secondary" />
                    <Text
                        variant="metadata"
                        color="label-secondary"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        style={tw`flex-1`}>
                        {describeCommentAudience(post, userId)}
                    </Text>
                </View>
            ) : (
                <FieldError message={errorMessage} maxFontScale={MAX_CONTROL_FONT_SCALE} />
            )}
            <View style={tw`flex-row items-end gap-2`}>
                <TextInput
                    isInSheet
                    multiline
                    aria-label="Comment"
                    placeholder="Comment…"
                    placeholderTextColor={colors['label-secondary']}
                    value={draft?.text ?? ''}
                    onChangeText={(value) =>
                        commentDraftStore.setState({ [post.id]: { id: randomUUID(), text: value } })
                    }
                    style={tw`max-h-28 min-h-11 flex-1 rounded-[22px] bg-fill px-4 py-3`}
                />
                {creation.isPending ? (
                    <ActivityIndicator
                        aria-label="Sending"
                        color={colors['on-primary']}
                        style={tw`size-11 rounded-full bg-primary`}
                    />
                ) : (
                    <IconButton
                        icon={hasFailed ? 'refresh' : 'arrow-up'}
                        iconSize={22}
                        color="on-primary"
                        accessibilityLabel="Send comment"
                        isDisabled={text === '' || textError !== undefined}
                        onPress={() => draft && creation.mutate(draft, { onSuccess: onSent })}
                        style={tw`bg-primary`}
                    />
                )}
            </View>
        </View>
    );
}
