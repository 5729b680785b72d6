import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Pin } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { formatCount, formatDate } from '@/lib/format';
import {
    formatGroupSummary,
    formatGroupTitle,
    groupPinsByCity,
    NO_CITY_TITLE,
    type PinGroup,
} from '@/lib/map/cityGroups';
import { PinThumbnail } from './PinThumbnail';
import type { PinActions } from './usePinNavigation';

interface ClusterSheetProps {
    pins: PinGroup;
    /** Lists each city as one row. The other posts, or else all of them, form a grid. */
    hasCityRows: boolean;
    actions: PinActions;
    onClose(): void;
}

interface PostTileProps {
    pin: Pin;
    hasTitle: boolean;
    onPress(): void;
}

function PostTile({ pin, hasTitle, onPress }: PostTileProps): ReactElement {
    const { tw } = useTheme();
    const title = formatGroupTitle([pin]);
    const date = formatDate(pin.createdAt);
    return (
        <Touchable
            aria-label={`Post, ${title}, ${date}`}
            onPress={onPress}
            style={tw`w-1/3 px-1 pt-3`}>
            <PinThumbnail pin={pin} style={tw`mb-1.5 aspect-square w-full rounded-xl`} />
            {hasTitle && (
                <Text
                    variant="metadata"
                    weight="semibold"
                    numberOfLines={1}
                    maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    {title}
                </Text>
            )}
            <Text variant="metadata" color="label-secondary" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                {date}
            </Text>
        </Touchable>
    );
}

export function ClusterSheet(props: ClusterSheetProps): ReactElement {
    const { pins, hasCityRows, actions, onClose } = props;
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    const cityRows = groupPinsByCity(pins.filter((pin) => hasCityRows && pin.cityKey !== ''));
    const gridPins = pins.filter((pin) => !hasCityRows || pin.cityKey === '');
    const hasTileTitles = groupPinsByCity(gridPins).length > 1;

    const header = (
        <>
            <SheetHeader
                title={groupPinsByCity(pins).length === 1 ? formatGroupTitle(pins) : 'In this area'}
                subtitle={formatCount(pins.length, 'post')}
                onClose={onClose}
            />
            <View style={tw`pt-1`}>
                {cityRows.map((cityPins) => (
                    <ListRow
                        key={cityPins[0].cityKey}
                        leading={<PinThumbnail pin={cityPins[0]} style={tw`size-13 rounded-xl`} />}
                        title={formatGroupTitle(cityPins)}
                        subtitle={formatGroupSummary(cityPins)}
                        hasChevron
                        onPress={() => {
                            onClose();
                            actions.openCity(cityPins);
                        }}
                    />
                ))}
            </View>
            {cityRows.length > 0 && gridPins.length > 0 && <SectionTitle title={NO_CITY_TITLE} />}
        </>
    );

    return (
        <SheetFrame onClose={onClose}>
            <BottomSheetFlatList
                data={gridPins}
                keyExtractor={(pin: Pin) => pin.postId}
                numColumns={3}
                windowSize={5}
                columnWrapperStyle={tw`px-4`}
                contentContainerStyle={{ paddingBottom }}
                ListHeaderComponent={header}
                renderItem={({ item: pin }: { item: Pin }) => (
                    <PostTile
                        pin={pin}
                        hasTitle={hasTileTitles}
                        onPress={() => actions.openPosts([pin])}
                    />
                )}
            />
        </SheetFrame>
    );
}
