import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room between the focused field and the keyboard, for its error and the submit button. */
const KEYBOARD_CLEARANCE = 132;

interface FormScrollViewProps {
    contentContainerStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function FormScrollView(props: FormScrollViewProps): ReactElement {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}
