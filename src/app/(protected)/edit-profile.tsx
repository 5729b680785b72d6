import type { Profile } from '@pinfolk/contract';
import { useEffect, type ReactElement } from 'react';
import { useProfileQuery } from '@/api/profile';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { navigateBack } from '@/services/navigation';

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
    const { tw } = useTheme();
    const form = useProfileForm(profile);

    useDiscardGuard(form.hasChanges && !form.isSaved);
    useEffect(() => {
        if (form.isSaved) navigateBack();
    }, [form.isSaved]);

    return (
        <Screen>
            <Header title="Edit profile" />
            <FormScrollView contentContainerStyle={tw`px-5 py-7`}>
                <ProfileFields form={form} />
            </FormScrollView>
            <Footer>
                <Button
                    label="Save"
                    isDisabled={!form.hasChanges}
                    isLoading={form.isSaving}
                    onPress={form.saveProfile}
                />
            </Footer>
        </Screen>
    );
}

export default function EditProfileScreen(): ReactElement {
    const profileQuery = useProfileQuery();
    if (!profileQuery.data) return <FallbackScreen title="Edit profile" query={profileQuery} />;
    return <ProfileEditor profile={profileQuery.data} />;
}
