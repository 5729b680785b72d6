import { RECENT_POST_DAYS, type Group } from '@pinfolk/contract';
import type { PinScope } from '@/api/pins';
import { NEW_POST_ACTION } from '@/components/post/newPostAction';
import type { ButtonProps } from '@/components/ui/Button';

interface MapMessage {
    title: string;
    message: string;
    action?: ButtonProps;
}

/** What a map says when it has no pin anywhere. */
export function getEmptyMapMessage(scope: PinScope, group: Group | undefined): MapMessage {
    if (group || scope.type === 'friend') {
        return {
            title: group ? 'Nothing from this group' : 'No places yet',
            message: `No posts with a location in the last ${RECENT_POST_DAYS} days.`,
        };
    }
    return {
        title: 'No places yet',
        message: 'Posts with a location show up here.',
        action: NEW_POST_ACTION,
    };
}
