import type { ReactElement } from 'react';
import { useRequestsQuery, useSentRequestsQuery } from '@/api/requests';
import { ADD_FRIEND_ACTION } from '@/components/friends/addFriendAction';
import { RequestRow } from '@/components/friends/RequestRow';
import { SentRequestRow } from '@/components/friends/SentRequestRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';

export default function RequestsScreen(): ReactElement {
    const requestsQuery = useRequestsQuery();
    const sentQuery = useSentRequestsQuery();
    const requests = requestsQuery.data;
    const sentRequests = sentQuery.data;
    if (!requests) return <FallbackScreen title="Requests" query={requestsQuery} />;
    if (!sentRequests) return <FallbackScreen title="Requests" query={sentQuery} />;

    return (
        <ScrollScreen title="Requests">
            {requests.length > 0 && (
                <>
                    <SectionTitle title="Received" />
                    <SectionNote>
                        Follow back to become friends. They then see your posts, earlier ones too.
                    </SectionNote>
                    {requests.map((request) => (
                        <RequestRow key={request.user.id} request={request} />
                    ))}
                </>
            )}
            {sentRequests.length > 0 && (
                <>
                    <SectionTitle title="Sent" />
                    <SectionNote>You see who they are once they follow back.</SectionNote>
                    {sentRequests.map((request) => (
                        <SentRequestRow key={request.id} request={request} />
                    ))}
                </>
            )}
            {requests.length === 0 && sentRequests.length === 0 && (
                <EmptyState
                    icon="person-add-outline"
                    title="No requests"
                    message="People who scan your code show up here."
                    action={ADD_FRIEND_ACTION}
                />
            )}
        </ScrollScreen>
    );
}
