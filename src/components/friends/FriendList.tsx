import type { Friend } from '@pinfolk/contract';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { matchesNameQuery } from '@/lib/names';

/** A shorter list is read at a glance. */
const MIN_FILTERABLE_COUNT = 5;

interface FriendListProps extends Pick<FlashListProps<Friend>, 'refreshing' | 'onRefresh'> {
    friends: Friend[];
    header: ReactNode;
    emptyState: ReactElement;
    renderFriend(friend: Friend): ReactElement;
}

/** A list of friends with a name filter below its header. */
export function FriendList(props: FriendListProps): ReactElement {
    const { friends, header, emptyState, renderFriend, ...listProps } = props;
    const { tw } = useTheme();
    const [query, setQuery] = useState('');

    const noMatchMessage = (
        <Text color="label-secondary" isCentered style={tw`p-8`}>
            {`No friend matches “${query.trim()}”.`}
        </Text>
    );

    return (
        <FlashList
            data={friends.filter(({ displayName }) => matchesNameQuery(displayName, query))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderFriend(item)}
            renderScrollComponent={FormScrollView}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={tw`pb-4`}
            ListHeaderComponent={
                <>
                    {header}
                    {(friends.length >= MIN_FILTERABLE_COUNT || query !== '') && (
                        <View style={tw`px-5 pt-1 pb-2`}>
                            <SearchField
                                label="Filter by name"
                                value={query}
                                onChangeText={setQuery}
                            />
                        </View>
                    )}
                </>
            }
            ListEmptyComponent={friends.length === 0 ? emptyState : noMatchMessage}
            {...listProps}
        />
    );
}
