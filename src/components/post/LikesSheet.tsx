import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Post, UserSummary } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useLikesQuery } from '@/api/likes';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SheetMessage } from '@/components/ui/SheetMessage';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useOpenMember } from '@/hooks/useOpenMember';

export function LikesSheet({ post, onClose }: { post: Post; onClose(): void }): ReactElement {
    const likesQuery = useLikesQuery(post.id);
    const openMember = useOpenMember();
    const paddingBottom = useBottomPadding();

    return (
        <SheetFrame snapPoints={['60%']} onClose={onClose}>
            <SheetHeader title="Likes" subtitle="From you and your friends" onClose={onClose} />
            <BottomSheetFlatList
                data={likesQuery.data}
                contentContainerStyle={{ flexGrow: 1, paddingTop: 8, paddingBottom }}
                renderItem={({ item: user }: { item: UserSummary }) => (
                    <ListRow
                        title={user.displayName}
                        leading={<Avatar user={user} />}
                        hasChevron
                        onPress={() => {
                            onClose();
                            openMember(user.id);
                        }}
                    />
                )}
                ListEmptyComponent={
                    likesQuery.data ? (
                        <SheetMessage
                            icon="heart-outline"
                            title="No likes yet"
                            message="Tap the heart to be the first."
                        />
                    ) : (
                        <QueryFallback query={likesQuery} isInline />
                    )
                }
            />
        </SheetFrame>
    );
}
