import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
    createContext,
    use,
    useEffect,
    useReducer,
    type ReactElement,
    type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

const ChangeSheetCountContext = createContext<(delta: number) => void>(() => {});

/** Shows every sheet above `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const [sheetCount, changeSheetCount] = useReducer((count, delta: number) => count + delta, 0);

    return (
        <ChangeSheetCountContext value={changeSheetCount}>
            <BottomSheetModalProvider>
                {/* `aria-modal` on a sheet would hide only its siblings, and only on iOS. */}
                <View collapsable={false} aria-hidden={sheetCount > 0} style={tw`flex-1`}>
                    {children}
                </View>
            </BottomSheetModalProvider>
        </ChangeSheetCountContext>
    );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
    const changeSheetCount = use(ChangeSheetCountContext);
    useEffect(() => {
        changeSheetCount(1);
        return () => changeSheetCount(-1);
    }, [changeSheetCount]);
}
