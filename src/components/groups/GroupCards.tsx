import type { Friend, Group } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Icon } from '@/components/ui/Icon';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { formatPeopleCount } from '@/lib/format';
import { GroupNameSuggestions } from './GroupNameSuggestions';

const MAX_CARD_WIDTH = 170;

function GroupCard({ group, friends }: { group: Group; friends: Friend[] }): ReactElement {
    const { tw, fontScale } = useTheme();
    const members = friends.filter(({ id }) => group.memberIds.includes(id));

    return (
        <Touchable
            aria-label={`${group.name}, ${formatPeopleCount(members.length)}`}
            onPress={() => router.navigate(`/group/${group.id}`)}
            style={[
                tw`min-w-33 rounded-2xl bg-fill p-3`,
                { maxWidth: MAX_CARD_WIDTH * fontScale },
            ]}>
            <View style={tw`mb-2.5 h-8.5 justify-center`}>
                {members.length > 0 ? (
                    <AvatarStack users={members} backgroundColor="fill" />
                ) : (
                    <Icon name="people-outline" size={26} color="label-tertiary" />
                )}
            </View>
            <Text variant="caption" weight="semibold" numberOfLines={1}>
                {group.name}
            </Text>
            <Text variant="metadata" color="label-secondary">
                {formatPeopleCount(members.length)}
            </Text>
        </Touchable>
    );
}

interface GroupCardsProps {
    groups: Group[];
    friends: Friend[];
}

export function GroupCards({ groups, friends }: GroupCardsProps): ReactElement {
    const { tw } = useTheme();
    return (
        <>
            <SectionTitle
                title="Groups"
                action={{ label: 'New group', onPress: () => router.navigate('/group/new') }}
            />
            {groups.length === 0 ? (
                <>
                    <SectionNote>Share a post with just some of your friends.</SectionNote>
                    <GroupNameSuggestions
                        onSelect={(name) =>
                            router.navigate({ pathname: '/group/new', params: { name } })
                        }
                    />
                </>
            ) : (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={tw`gap-2.5 px-5 pt-1`}>
                    {groups.map((group) => (
                        <GroupCard key={group.id} group={group} friends={friends} />
                    ))}
                </ScrollView>
            )}
        </>
    );
}
