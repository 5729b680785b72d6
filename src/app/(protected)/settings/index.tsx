import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProfileQuery } from '@/api/profile';
import { AccountActions } from '@/components/settings/AccountActions';
import { AppearancePicker } from '@/components/settings/AppearancePicker';
import { ExportSheet } from '@/components/settings/ExportSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

export default function SettingsScreen(): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactWidth();
    const profile = useProfileQuery().data;
    const [isExportOpen, setIsExportOpen] = useState(false);

    return (
        <ScrollScreen title="Settings">
            <SectionTitle title="Profile" />
            <ListRow
                title={profile?.displayName ?? 'Edit profile'}
                subtitle={profile?.email}
                leading={profile && !isCompact && <Avatar user={profile} />}
                hasChevron={!isCompact}
                onPress={() => router.navigate('/edit-profile')}
            />

            <SectionTitle title="Appearance" />
            <AppearancePicker />

            <SectionTitle title="Privacy" />
            <ListRow
                title="Who sees what"
                icon="shield-checkmark-outline"
                hasChevron
                onPress={() => router.navigate('/settings/privacy')}
            />
            <ListRow
                title="Blocked people"
                icon="ban-outline"
                hasChevron
                onPress={() => router.navigate('/settings/blocked')}
            />
            <ListRow
                title="Download my data"
                icon="download-outline"
                hasChevron
                onPress={() => setIsExportOpen(true)}
            />

            <SectionTitle title="Account" />
            <AccountActions />

            <SectionTitle title="About" />
            <ListRow
                title="Credits"
                icon="heart-outline"
                hasChevron
                onPress={() => router.navigate('/settings/credits')}
            />
            <Text variant="metadata" color="label-tertiary" isCentered style={tw`mt-2`}>
                Pinfolk {Constants.expoConfig?.version}
            </Text>

            {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
        </ScrollScreen>
    );
}
