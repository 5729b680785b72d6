import type { FollowResponse } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { SheetMessage, type SheetMessageProps } from '@/components/ui/SheetMessage';
import { describeError } from '@/lib/errorMessages';
import { ConnectionError, hasErrorCode } from '@/lib/errors';

const MESSAGES_BY_STATUS: Record<FollowResponse['status'], SheetMessageProps> = {
    requested: {
        icon: 'paper-plane',
        tone: 'primary',
        title: 'Request sent',
        message:
            "Once they follow back, you'll see each other's posts, earlier ones too. You can cancel in the Friends tab.",
    },
    friends: {
        icon: 'people',
        tone: 'primary',
        title: "You're now friends",
        message: "You follow each other, so you see each other's posts, earlier ones too.",
    },
};

function describeFailure(error: Error | null): SheetMessageProps {
    const title = describeError(error);
    if (hasErrorCode(error, 'invite_own')) {
        return { icon: 'person', title, message: 'Show it to a friend, or use theirs.' };
    }
    if (hasErrorCode(error, 'invite_invalid')) {
        const message = 'Ask your friend for a new code or invite link.';
        return { icon: 'time-outline', tone: 'destructive', title, message };
    }
    if (error instanceof ConnectionError) {
        return {
            icon: 'cloud-offline-outline',
            title,
            message: 'Following someone needs a connection.',
        };
    }
    return { icon: 'alert', tone: 'destructive', title: "Couldn't follow", message: title };
}

interface FollowResultProps {
    response: FollowResponse | undefined;
    error: Error | null;
}

export function FollowResult({ response, error }: FollowResultProps): ReactElement {
    return (
        <SheetMessage
            {...(response ? MESSAGES_BY_STATUS[response.status] : describeFailure(error))}
        />
    );
}
