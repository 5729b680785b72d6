import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 8_000;

const ICONS_BY_TONE = {
    info: { name: 'information-circle', color: 'label' },
    success: { name: 'checkmark-circle', color: 'primary' },
    error: { name: 'alert-circle', color: 'destructive' },
} as const;

/** Shows the current toast below the header, where no keyboard, sheet or tab bar covers it. */
export function ToastHost(): ReactElement | null {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const { toast, dismissToast } = useStore(useServices().toastStore);

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
        const timer = setTimeout(dismissToast, durationMs);
        return () => clearTimeout(timer);
    }, [toast, dismissToast]);

    if (!toast) return null;
    const { message, tone = 'info', action, isOverHeader } = toast;

    return (
        <Overlay
            style={[tw`inset-x-4 items-center`, { top: insets.top + (isOverHeader ? 2 : 56) }]}>
            <Animated.View
                key={message}
                role="alert"
                entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
                style={tw`elevated min-h-12 max-w-full flex-row items-center gap-2.5 rounded-2xl bg-separator px-4 py-1.5`}>
                <Icon size={20} {...ICONS_BY_TONE[tone]} />
                <Text
                    variant="caption"
                    weight="semibold"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    style={tw`min-w-0 shrink py-1.5`}>
                    {message}
                </Text>
                {action && (
                    <Button
                        label={action.label}
                        variant="plain"
                        size="small"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        style={tw`-mr-2.5 max-w-34`}
                        onPress={() => {
                            dismissToast();
                            action.onPress();
                        }}
                    />
                )}
            </Animated.View>
        </Overlay>
    );
}
