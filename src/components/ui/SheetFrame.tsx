import {
    BottomSheetBackdrop,
    BottomSheetModal,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope, useTheme } from '@/contexts/ThemeContext';
import { useAndroidBackHandler } from '@/hooks/useAndroidBackHandler';
import { useSheetRegistration } from './SheetHost';

interface SheetFrameProps {
    onClose(): void;
    /** Fixed heights, such as `['75%']`. By default the sheet fits its scrollable content. */
    snapPoints?: string[];
    children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.6}
            accessibilityLabel="Close sheet"
            accessibilityHint=""
        />
    );
}

// Screen readers stop on the library's own background and handle, as controls that do nothing.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
    return <View style={style} />;
}

function Handle(): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`my-2.5 h-1 w-9 self-center rounded-full bg-label-tertiary opacity-50`} />
    );
}

/**
 * A bottom sheet that is open while it is mounted: render it conditionally. The children go
 * through a portal, so they have the app's providers and this theme, but no screen context.
 */
export function SheetFrame({ onClose, snapPoints, children }: SheetFrameProps): ReactElement {
    const { tw, colorScheme } = useTheme();
    const insets = useSafeAreaInsets();
    const modalRef = useRef<BottomSheetModal>(null);
    useAndroidBackHandler(onClose);
    useSheetRegistration();

    useLayoutEffect(() => {
        const modal = modalRef.current;
        Keyboard.dismiss();
        modal?.present();
        return () => modal?.dismiss();
    }, []);

    function handleDismiss(): void {
        // The closing animation outlasts the unmount, by which time another sheet may be open.
        const isMounted = modalRef.current !== null;
        if (isMounted) onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior="push"
            snapPoints={snapPoints}
            enableDynamicSizing={!snapPoints}
            topInset={insets.top + 8}
            keyboardBlurBehavior="restore"
            enableBlurKeyboardOnGesture
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            backgroundStyle={tw`rounded-t-3xl bg-sheet`}
            handleComponent={Handle}
            onDismiss={handleDismiss}>
            <ThemeScope colorScheme={colorScheme}>
                <View
                    role="dialog"
                    collapsable={false}
                    onAccessibilityEscape={onClose}
                    style={tw`flex-1`}>
                    {children}
                </View>
            </ThemeScope>
        </BottomSheetModal>
    );
}
