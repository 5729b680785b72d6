import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasUnreadActivityQuery } from '@/api/activity';
import { DraftBanner } from '@/components/drafts/DraftBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { FEED_SCRIMS } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

export const FEED_HEADER_HEIGHT = 52;

interface FeedHeaderProps {
    /** Lies over the cards; other content starts below it. */
    isOverlaid: boolean;
    /** Follows the banners. */
    children: ReactNode;
}

export function FeedHeader({ isOverlaid, children }: FeedHeaderProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const hasUnreadActivity = useHasUnreadActivityQuery().data;

    return (
        <Overlay
            style={[
                tw`inset-x-0 top-0 z-10`,
                !isOverlaid && tw`relative`,
                { paddingTop: insets.top },
            ]}>
            <LinearGradient
                {...FEED_SCRIMS.top}
                style={[
                    tw`pointer-events-none absolute inset-x-0 top-0`,
                    { height: 2 * (insets.top + 34) },
                ]}
            />
            <View
                style={[tw`flex-row items-center gap-1 pr-2 pl-5`, { height: FEED_HEADER_HEIGHT }]}>
                <Logo size={25} />
                <Text
                    role="heading"
                    variant="title"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    style={tw`ml-1.5 flex-1 text-[21px]`}>
                    Pinfolk
                </Text>
                <IconButton
                    icon="notifications-outline"
                    iconSize={26}
                    accessibilityLabel={hasUnreadActivity ? 'Activity, unread' : 'Activity'}
                    onPress={() => router.navigate('/activity')}>
                    {hasUnreadActivity && (
                        <View
                            style={tw`absolute top-2 right-2.5 size-2.5 rounded-full bg-primary`}
                        />
                    )}
                </IconButton>
                <IconButton
                    icon="qr-code-outline"
                    accessibilityLabel="My QR"
                    onPress={() => router.navigate('/my-qr')}
                />
            </View>
            <View style={tw`mx-3 overflow-hidden rounded-2xl`}>
                <OfflineBanner />
                <DraftBanner />
            </View>
            {children}
        </Overlay>
    );
}
