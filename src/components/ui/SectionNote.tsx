import type { ReactElement } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

/** A sentence under a SectionTitle that explains its rows. */
export function SectionNote({ children }: { children: string }): ReactElement {
    const { tw } = useTheme();
    return (
        <Text variant="metadata" color="label-secondary" style={tw`px-5 pb-2`}>
            {children}
        </Text>
    );
}
