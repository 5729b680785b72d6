import { MAX_DISPLAY_NAME_LENGTH } from '@pinfolk/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { ProfileForm } from '@/hooks/useProfileForm';

interface ProfileFieldsProps {
    form: ProfileForm;
    isOnBrand?: boolean;
}

export function ProfileFields({ form, isOnBrand = false }: ProfileFieldsProps): ReactElement {
    const { tw } = useTheme();
    const { user, avatarUri } = form;
    const hasPhoto = Boolean(avatarUri ?? user.avatarKey);
    const buttonVariant = isOnBrand ? 'translucent' : 'secondary';

    return (
        <View style={tw`gap-6`}>
            <View style={tw`items-center gap-4`}>
                <Touchable aria-label="Profile photo" onPress={form.pickAvatar}>
                    <Avatar
                        user={user}
                        size={104}
                        border={isOnBrand ? { color: 'white', width: 3 } : undefined}>
                        {user.displayName.trim() === '' && !hasPhoto && (
                            <Icon name="person" size={48} color="white" style={tw`absolute`} />
                        )}
                        {avatarUri && <Image source={avatarUri} style={tw`absolute inset-0`} />}
                    </Avatar>
                </Touchable>
                <View style={tw`flex-row flex-wrap justify-center gap-2`}>
                    <Button
                        label={hasPhoto ? 'Change photo' : 'Add a photo'}
                        icon="image-outline"
                        variant={buttonVariant}
                        size="small"
                        onPress={form.pickAvatar}
                    />
                    {hasPhoto && (
                        <Button
                            label="Remove"
                            accessibilityLabel="Remove photo"
                            variant={buttonVariant}
                            size="small"
                            onPress={form.removeAvatar}
                        />
                    )}
                </View>
            </View>
            <TextField
                label="Your name"
                value={user.displayName}
                errorMessage={form.errorMessage}
                characterLimit={MAX_DISPLAY_NAME_LENGTH}
                isOnBrand={isOnBrand}
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                onChangeText={form.changeDisplayName}
            />
        </View>
    );
}
