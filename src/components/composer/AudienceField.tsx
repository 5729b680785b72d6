import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatPeopleCount } from '@/lib/format';
import { AudienceSheet, type AudienceInputProps } from './AudienceSheet';
import { useAudience } from './useAudience';

/** Below this window width, in units of the font scale, the text needs the avatars' room. */
const MIN_WIDTH_FOR_AVATARS = 360;

function describeViewerCount(count: number): string {
    return count === 0
        ? 'No one else can see this yet'
        : `${formatPeopleCount(count)} can see this`;
}

export function AudienceField(props: AudienceInputProps): ReactElement {
    const { title, viewers } = useAudience(props.value);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    // The sheet gives way to New group, and returns with that group to choose.
    const isFocused = useIsFocused();
    const { width, fontScale } = useWindowDimensions();
    const hasAvatars = width / fontScale >= MIN_WIDTH_FOR_AVATARS;

    return (
        <>
            <SectionTitle title="Audience" />
            <ListRow
                icon={viewers?.length === 0 ? 'lock-closed-outline' : 'people-outline'}
                title={title}
                subtitle={viewers && describeViewerCount(viewers.length)}
                trailing={viewers && hasAvatars && <AvatarStack users={viewers} />}
                hasChevron
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && isFocused && (
                <AudienceSheet {...props} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
