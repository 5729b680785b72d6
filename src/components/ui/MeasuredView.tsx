import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { Size } from '@/lib/mediaEdits';

interface MeasuredViewProps {
    /** Must give the view its size, which the children do not affect. */
    style: StyleProp<ViewStyle>;
    children(size: Size): ReactNode;
}

/** Renders its children, centered, once its size is known. */
export function MeasuredView({ style, children }: MeasuredViewProps): ReactElement {
    const { tw } = useTheme();
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });

    return (
        <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
            <View style={tw`absolute inset-0 items-center justify-center`}>
                {size.width > 0 && children({ width: size.width, height: size.height })}
            </View>
        </View>
    );
}
