import type { ComponentProps, ReactElement } from 'react';
import { Header } from './Header';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

interface FallbackScreenProps extends ComponentProps<typeof QueryFallback> {
    title: string;
}

/** A whole stack screen for a form whose initial values have not loaded. */
export function FallbackScreen({ title, ...fallbackProps }: FallbackScreenProps): ReactElement {
    return (
        <Screen>
            <Header title={title} />
            <QueryFallback {...fallbackProps} />
        </Screen>
    );
}
