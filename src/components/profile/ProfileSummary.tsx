import type { UserSummary } from '@pinfolk/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

interface ProfileSummaryProps {
    profile: UserSummary & { postCount: number; cityCount: number; friendCount?: number };
    /** Buttons or a line of text below the counts. */
    children: ReactNode;
}

interface CountProps {
    count: number;
    singular: string;
    plural: string;
}

function Count({ count, singular, plural }: CountProps): ReactElement {
    const { tw } = useTheme();
    const label = count === 1 ? singular : plural;
    return (
        <View accessible aria-label={`${count} ${label}`} style={tw`min-w-16 items-center`}>
            <Text variant="header">{count.toLocaleString('en-US')}</Text>
            <Text variant="metadata" color="label-secondary">
                {label}
            </Text>
        </View>
    );
}

export function ProfileSummary({ profile, children }: ProfileSummaryProps): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactHeight();
    return (
        <View style={tw`items-center gap-3 px-5 pb-3`}>
            <Avatar user={profile} size={isCompact ? 72 : 96} />
            <Text
                role="heading"
                variant="title"
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                isCentered
                style={tw`max-w-full`}>
                {profile.displayName}
            </Text>
            <View style={tw`flex-row flex-wrap justify-center gap-x-4`}>
                <Count count={profile.postCount} singular="Post" plural="Posts" />
                <Count count={profile.cityCount} singular="City" plural="Cities" />
                {profile.friendCount !== undefined && (
                    <Count count={profile.friendCount} singular="Friend" plural="Friends" />
                )}
            </View>
            <View style={tw`flex-row flex-wrap justify-center gap-2`}>{children}</View>
        </View>
    );
}
