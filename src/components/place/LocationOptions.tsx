import type { PlaceInput } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useTheme } from '@/contexts/ThemeContext';

/** Below this window width, in units of the font scale, only dense chips fit on one line. */
const MIN_REGULAR_WIDTH = 360;

interface LocationOptionsProps {
    /** undefined for a post without a place. */
    source: PlaceInput['source'] | undefined;
    onSelectCurrent(): void;
    onSearch(): void;
    onClear(): void;
}

export function LocationOptions(props: LocationOptionsProps): ReactElement {
    const { source } = props;
    const { tw, fontScale } = useTheme();
    const isDense = useWindowDimensions().width / fontScale < MIN_REGULAR_WIDTH;

    return (
        <View
            role="radiogroup"
            aria-label="Location"
            style={tw`flex-row flex-wrap gap-x-1.5 gap-y-2 px-5 py-1`}>
            <Chip
                label="Current location"
                isSelected={source === 'current'}
                isDense={isDense}
                onPress={props.onSelectCurrent}
                style={tw`grow justify-center px-1.5`}
            />
            <Chip
                label="Choose place"
                isSelected={source === 'search'}
                isDense={isDense}
                onPress={props.onSearch}
                style={tw`grow justify-center px-1.5`}
            />
            {/* It does not grow: selected on a line of its own, it would look like the main button. */}
            <Chip
                label="None"
                isSelected={source === undefined}
                isDense={isDense}
                onPress={props.onClear}
                style={tw`${isDense ? 'px-2.5' : 'px-4'}`}
            />
        </View>
    );
}
