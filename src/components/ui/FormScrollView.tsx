import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room between the focused field and the keyboard, for its error and the submit button. */
const KEYBOARD_CLEARANCE = 132;

export function FormScrollView(
    props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}
