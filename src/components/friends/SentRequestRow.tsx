import type { SentRequest } from '@pinfolk/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useCancelRequestMutation } from '@/api/requests';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/lib/format';

/** Only the time identifies a sent request: the recipient is unknown until they follow back. */
export function SentRequestRow({ request }: { request: SentRequest }): ReactElement {
    const cancelRequest = useCancelRequestMutation();
    const sentAt = `${formatDate(request.createdAt)}, ${format(request.createdAt, 'HH:mm')}`;

    return (
        <ListRow
            title={sentAt}
            subtitle="Not answered yet"
            leading={<IconTile icon="paper-plane-outline" />}
            action={
                <Button
                    label="Cancel"
                    accessibilityLabel={`Cancel the request sent ${sentAt}`}
                    variant="secondary"
                    size="small"
                    onPress={() => cancelRequest.mutate(request.id)}
                />
            }
        />
    );
}
