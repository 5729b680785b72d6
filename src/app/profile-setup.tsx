import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSignOutMutation } from '@/api/auth';
import { OnboardingLayout } from '@/components/auth/OnboardingLayout';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useUserId } from '@/hooks/useUserId';

export default function ProfileSetupScreen(): ReactElement {
    const { tw } = useTheme();
    const form = useProfileForm({ id: useUserId() ?? '', displayName: '', avatarKey: null });
    const signOut = useSignOutMutation();

    return (
        <OnboardingLayout>
            <View style={tw`gap-2`}>
                <Text
                    role="heading"
                    variant="title"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    isCentered>
                    Set up your profile
                </Text>
                <Text color="on-brand-secondary" maxFontScale={MAX_CONTROL_FONT_SCALE} isCentered>
                    Only people you follow see your name and photo. Nobody can search for you.
                </Text>
            </View>
            <View style={tw`gap-4`}>
                <ProfileFields form={form} isOnBrand />
                <Button label="Continue" isLoading={form.isSaving} onPress={form.saveProfile} />
                <Button
                    label="Use another address"
                    variant="plain"
                    size="medium"
                    isLoading={signOut.isPending}
                    onPress={signOut.mutate}
                />
            </View>
        </OnboardingLayout>
    );
}
