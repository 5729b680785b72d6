import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import type { Comment, Post } from '@pinfolk/contract';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCommentsQuery } from '@/api/comments';
import { getPagingProps } from '@/components/ui/pagingProps';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SheetMessage } from '@/components/ui/SheetMessage';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useOpenMember } from '@/hooks/useOpenMember';
import { useUserId } from '@/hooks/useUserId';
import { formatCount } from '@/lib/format';
import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';

export function CommentsSheet({ post, onClose }: { post: Post; onClose(): void }): ReactElement {
    const { tw } = useTheme();
    const userId = useUserId();
    const openMember = useOpenMember();
    const commentsQuery = useCommentsQuery(post.id);
    const listRef = useRef<BottomSheetFlatListMethods>(null);
    const title = post.commentCount > 0 ? formatCount(post.commentCount, 'comment') : 'Comments';

    return (
        <SheetFrame snapPoints={[useIsCompactHeight() ? '100%' : '72%']} onClose={onClose}>
            <SheetHeader title={title} onClose={onClose} />
            <BottomSheetFlatList
                ref={listRef}
                data={commentsQuery.data}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`grow py-2`}
                renderItem={({ item: comment }: { item: Comment }) => (
                    <CommentRow
                        comment={comment}
                        canDelete={userId === comment.author.id || userId === post.authorId}
                        onOpenAuthor={() => {
                            onClose();
                            openMember(comment.author.id);
                        }}
                    />
                )}
                ListEmptyComponent={
                    commentsQuery.data ? (
                        <View style={tw`grow justify-center`}>
                            <SheetMessage
                                icon="chatbubbles-outline"
                                title="No comments yet"
                                message="Be the first to say something."
                            />
                        </View>
                    ) : (
                        <QueryFallback query={commentsQuery} isInline />
                    )
                }
                {...getPagingProps(commentsQuery)}
            />
            <CommentForm
                post={post}
                onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
            />
        </SheetFrame>
    );
}
