import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useInviteQuery, useRefreshInviteMutation } from '@/api/invite';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeScope, useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { QrCard } from './QrCard';
import { useNewRequestToast } from './useNewRequestToast';

export function MyQrScreen(): ReactElement {
    const { tw } = useTheme();
    const { dialogs, sharing } = useServices().device;
    const paddingBottom = useBottomPadding();
    const { data: invite, error, refetch } = useInviteQuery();
    const refreshInvite = useRefreshInviteMutation();
    useNewRequestToast();

    async function confirmRefresh(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: 'Refresh your code?',
            message: "Your current code, and any invite you've shared, will stop working.",
            confirmLabel: 'Refresh',
        });
        if (isConfirmed) refreshInvite.mutate();
    }

    function shareInvite(): void {
        if (invite) void sharing.shareText(`Follow me on Pinfolk to see my photos: ${invite.url}`);
    }

    return (
        <>
            <Header title="My QR" dismissal="close" hasSeparator={false} />
            {error && !invite ? (
                <ErrorState error={error} onRetry={refetch} />
            ) : (
                <ScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={[tw`grow gap-2.5 px-5`, { paddingBottom }]}>
                    <View style={tw`grow items-center justify-center gap-4`}>
                        <ThemeScope colorScheme="light">
                            <QrCard invite={invite} />
                        </ThemeScope>
                        <Text
                            variant="caption"
                            color="on-brand-secondary"
                            maxFontScale={MAX_CONTROL_FONT_SCALE}
                            isCentered
                            style={tw`max-w-72`}>
                            {"You'll see each other's posts once you both follow."}
                        </Text>
                    </View>
                    <View style={tw`flex-row flex-wrap gap-2`}>
                        <Button
                            label="Refresh code"
                            icon="refresh"
                            variant="translucent"
                            size="medium"
                            isDisabled={!invite}
                            isLoading={refreshInvite.isPending}
                            onPress={confirmRefresh}
                            style={tw`grow px-2`}
                        />
                        <Button
                            label="Share invite"
                            icon="share-outline"
                            variant="translucent"
                            size="medium"
                            isDisabled={!invite}
                            onPress={shareInvite}
                            style={tw`grow px-2`}
                        />
                    </View>
                    <Button
                        label="Scan a code"
                        icon="scan"
                        onPress={() => router.replace('/scan')}
                    />
                </ScrollView>
            )}
        </>
    );
}
