import type { FollowRequest } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { formatCount } from '@/lib/format';
import { getFirstName } from '@/lib/names';

function summarizeRequests(requests: FollowRequest[], sentCount: number): string {
    const [firstName, secondName] = requests.map(({ user }) => getFirstName(user.displayName));
    if (requests.length === 0) return `${formatCount(sentCount, 'request')} sent`;
    if (requests.length === 1) return `${firstName} follows you`;
    if (requests.length === 2) return `${firstName} and ${secondName} follow you`;
    return `${firstName} and ${requests.length - 1} others follow you`;
}

interface RequestsBannerProps {
    requests: FollowRequest[];
    sentCount: number;
}

export function RequestsBanner({ requests, sentCount }: RequestsBannerProps): ReactElement | null {
    const { tw } = useTheme();
    const isCompact = useIsCompactWidth();
    const hasIncoming = requests.length > 0;
    if (!hasIncoming && sentCount === 0) return null;
    const icon = hasIncoming ? 'person-add' : 'paper-plane';

    return (
        <View style={tw`mx-5 mt-1 rounded-2xl ${hasIncoming ? 'bg-primary-fill' : 'bg-fill'}`}>
            <View style={tw`-mx-2 py-0.5`}>
                <ListRow
                    title="Requests"
                    subtitle={summarizeRequests(requests, sentCount)}
                    leading={!isCompact && <IconTile icon={icon} tone="primary" />}
                    hasChevron
                    onPress={() => router.navigate('/requests')}
                />
            </View>
        </View>
    );
}
