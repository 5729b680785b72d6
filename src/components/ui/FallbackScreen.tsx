import type { ComponentProps, ReactElement } from 'react';
import { Header } from './Header';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

interface FallbackScreenProps extends ComponentProps<typeof QueryFallback> {
    title?: string;
}

/** Stands in for a stack screen whose data has not loaded. */
export function FallbackScreen({ title, ...fallbackProps }: FallbackScreenProps): ReactElement {
    return (
        <Screen>
            <Header title={title} hasSeparator={title !== undefined} />
            <QueryFallback {...fallbackProps} />
        </Screen>
    );
}
