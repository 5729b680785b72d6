import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface SheetProps {
    title?: string;
    onClose(): void;
    /** Stays visible while the content scrolls. */
    footer?: ReactNode;
    children: ReactNode;
}

/** A sheet as tall as its content, open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    const [footerHeight, setFooterHeight] = useState(0);

    return (
        <SheetFrame onClose={onClose}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {title !== undefined && (
                    <Text role="heading" variant="header" isCentered style={tw`px-5 pt-1 pb-3`}>
                        {title}
                    </Text>
                )}
                {children}
                <View style={{ height: footer ? footerHeight : paddingBottom }} />
            </BottomSheetScrollView>
            {footer && (
                <View
                    onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    style={[
                        tw`absolute inset-x-0 bottom-0 gap-2 bg-sheet px-5 pt-3`,
                        { paddingBottom },
                    ]}>
                    {footer}
                </View>
            )}
        </SheetFrame>
    );
}
