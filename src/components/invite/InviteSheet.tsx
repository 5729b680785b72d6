import type { ReactElement } from 'react';
import { useFollowMutation } from '@/api/requests';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetMessage } from '@/components/ui/SheetMessage';
import { isTransientError } from '@/lib/errors';
import { FollowResult } from './FollowResult';

interface InviteSheetProps {
    token: string;
    onClose(): void;
}

/** Anyone can send a link, so following its owner needs the member's confirmation. */
export function InviteSheet({ token, onClose }: InviteSheetProps): ReactElement {
    const follow = useFollowMutation();
    const hasResult = follow.isSuccess || follow.isError;
    const isFinished = hasResult && !isTransientError(follow.error);

    const footer = isFinished ? (
        <Button label="Done" onPress={onClose} />
    ) : (
        <>
            <Button
                label={hasResult ? 'Retry' : 'Follow'}
                isLoading={follow.isPending}
                onPress={() => follow.mutate(token)}
            />
            <Button label="Not now" variant="plain" size="medium" onPress={onClose} />
        </>
    );

    return (
        <Sheet onClose={onClose} footer={footer}>
            {hasResult ? (
                <FollowResult response={follow.data} error={follow.error} />
            ) : (
                <SheetMessage
                    icon="person-add"
                    tone="primary"
                    title="Follow the sender?"
                    message="Follow only people you know. They'll see your name and photo. Once they follow back, they'll see your posts, earlier ones too."
                />
            )}
        </Sheet>
    );
}
