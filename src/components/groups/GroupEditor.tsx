import { MAX_GROUP_NAME_LENGTH, type Friend } from '@pinfolk/contract';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import type { GroupInput } from '@/api/groups';
import { FriendList } from '@/components/friends/FriendList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionNote } from '@/components/ui/SectionNote';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/contexts/ThemeContext';
import { formatCount } from '@/lib/format';
import { GroupNameSuggestions } from './GroupNameSuggestions';
import { useGroupForm } from './useGroupForm';

interface GroupEditorProps {
    initialGroup: GroupInput;
    friends: Friend[];
}

export function GroupEditor({ initialGroup, friends }: GroupEditorProps): ReactElement {
    const { tw } = useTheme();
    const form = useGroupForm(initialGroup, friends);
    const nameInputRef = useRef<TextInput>(null);
    const isNew = initialGroup.id === undefined;

    const deleteButton = (
        <IconButton
            icon="trash-outline"
            color="destructive"
            accessibilityLabel="Delete group"
            onPress={form.confirmDelete}
        />
    );
    const listHeader = (
        <>
            <View style={tw`px-5 pt-5 pb-2`}>
                <TextField
                    ref={nameInputRef}
                    label="Group name"
                    value={form.name}
                    errorMessage={form.nameError}
                    characterLimit={MAX_GROUP_NAME_LENGTH}
                    autoCapitalize="words"
                    enterKeyHint="done"
                    onChangeText={form.changeName}
                />
            </View>
            {isNew && <GroupNameSuggestions onSelect={form.changeName} />}
            <SectionTitle title={formatCount(form.memberIds.length, 'member')} />
            <SectionNote>
                They see your posts for this group, earlier ones too. Only you know who is in it.
            </SectionNote>
        </>
    );

    return (
        <Screen>
            <Header title={isNew ? 'New group' : 'Edit group'} action={!isNew && deleteButton} />
            <FriendList
                friends={friends}
                header={listHeader}
                emptyState={<SectionNote>You can add members once you have a friend.</SectionNote>}
                renderFriend={(friend) => (
                    <ListRow
                        title={friend.displayName}
                        leading={<Avatar user={friend} />}
                        selection={{
                            role: 'checkbox',
                            isSelected: form.memberIds.includes(friend.id),
                        }}
                        onPress={() => form.toggleMember(friend.id)}
                    />
                )}
            />
            <Footer>
                {form.saveError !== undefined && <FieldError message={form.saveError} />}
                <Button
                    label={isNew ? 'Create group' : 'Save'}
                    isLoading={form.isSaving}
                    // The focus scrolls the field and its error back into view.
                    onPress={() => form.saveGroup(() => nameInputRef.current?.focus())}
                />
            </Footer>
        </Screen>
    );
}
