import type { FollowRequest } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAcceptRequestMutation, useIgnoreRequestMutation } from '@/api/requests';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { useConfirmBlock } from '@/hooks/useConfirmBlock';
import { formatRelativeTime } from '@/lib/format';

export function RequestRow({ request }: { request: FollowRequest }): ReactElement {
    const { user, createdAt } = request;
    const { tw } = useTheme();
    const acceptRequest = useAcceptRequestMutation();
    const ignoreRequest = useIgnoreRequestMutation();
    const confirmBlock = useConfirmBlock();

    return (
        <View style={tw`pb-4`}>
            <ListRow
                title={user.displayName}
                subtitle={`Follows you · ${formatRelativeTime(createdAt)}`}
                leading={<Avatar user={user} />}
            />
            <View style={tw`flex-row flex-wrap gap-2 px-5`}>
                <Button
                    label="Follow back"
                    accessibilityLabel={`Follow back ${user.displayName}`}
                    size="small"
                    isLoading={acceptRequest.isPending}
                    onPress={() => acceptRequest.mutate(user)}
                    style={tw`grow-2`}
                />
                <Button
                    label="Ignore"
                    accessibilityLabel={`Ignore ${user.displayName}`}
                    variant="secondary"
                    size="small"
                    onPress={() => ignoreRequest.mutate(user.id)}
                    style={tw`grow`}
                />
                <Button
                    label="Block"
                    accessibilityLabel={`Block ${user.displayName}`}
                    variant="secondary"
                    size="small"
                    onPress={() => confirmBlock(user)}
                    style={tw`grow`}
                />
            </View>
        </View>
    );
}
