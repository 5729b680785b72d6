import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { FlatList, Pressable, ScrollView, TextInput, View } from 'react-native';

// The library's own mock shows the content of closed sheets, and never calls `onDismiss`.

export {
    FlatList as BottomSheetFlatList,
    PortalProvider as BottomSheetModalProvider,
    ScrollView as BottomSheetScrollView,
    TextInput as BottomSheetTextInput,
    View as BottomSheetView,
};

export function useBottomSheetScrollableCreator() {
    return ScrollView;
}

interface BottomSheetModalProps {
    ref: Ref<{ present(): void; dismiss(): void }>;
    onDismiss?(): void;
    children: ReactNode;
}

/** Opens and closes without animation. As in the library, the content goes through a portal. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
    const [isOpen, setIsOpen] = useState(false);

    function dismiss() {
        setIsOpen(false);
        queueMicrotask(() => onDismiss?.());
    }

    useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss }));

    if (!isOpen) return null;
    return (
        <Portal>
            <Pressable role="button" aria-label="Close sheet" onPress={dismiss} />
            <View>{children}</View>
        </Portal>
    );
}
