import type { SentRequest } from '@pinfolk/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useCancelRequestMutation } from '@/api/requests';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { formatDate } from '@/lib/format';

/** Only the time identifies a sent request: the recipient is unknown until they follow back. */
export function SentRequestRow({ request }: { request: SentRequest }): ReactElement {
    const cancelRequest = useCancelRequestMutation();
    const sentAt = `${formatDate(request.createdAt)}, ${format(request.createdAt, 'HH:mm')}`;

    return (
        <ButtonRow
            title={sentAt}
            subtitle="Not answered yet"
            leading={<IconTile icon="paper-plane-outline" />}
            button={{
                label: 'Cancel',
                accessibilityLabel: `Cancel the request sent ${sentAt}`,
                onPress: () => cancelRequest.mutate(request.id),
            }}
        />
    );
}
