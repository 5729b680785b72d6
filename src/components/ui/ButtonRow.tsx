import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { Button, type ButtonProps } from './Button';
import { ListRow } from './ListRow';

interface ButtonRowProps extends Pick<
    ComponentProps<typeof ListRow>,
    'title' | 'subtitle' | 'leading'
> {
    button: ButtonProps;
}

/** A ListRow that ends in a button. With large text, the button moves below the row. */
export function ButtonRow({ button, ...rowProps }: ButtonRowProps): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactWidth();
    const action = <Button variant="secondary" size="small" {...button} />;
    if (!isCompact) return <ListRow {...rowProps} action={action} />;

    return (
        <>
            <ListRow {...rowProps} />
            <View style={tw`px-5 pb-4`}>{action}</View>
        </>
    );
}
