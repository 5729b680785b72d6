import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { LocationField } from '@/components/place/LocationField';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { useTheme } from '@/contexts/ThemeContext';
import { describeCaptionError } from '@/lib/captionValidation';
import type { PostFields } from '@/lib/draft';
import { AudienceField } from './AudienceField';
import { CaptionField } from './CaptionField';
import { FooterNotes } from './FooterNotes';

interface PostFormProps {
    fields: PostFields;
    onChange(changes: Partial<PostFields>): void;
    submitAction: ButtonProps;
    /** Says what the button does without a connection. */
    offlineMessage: string;
    /** The post's media, above the fields. */
    children: ReactNode;
}

/** Caption, place and audience over a pinned button, for a draft or a published post. */
export function PostForm(props: PostFormProps): ReactElement {
    const { fields, onChange, submitAction, offlineMessage, children } = props;
    const { tw } = useTheme();
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const [isLocating, setIsLocating] = useState(false);
    const isIncomplete = isLocating || describeCaptionError(fields.caption) !== undefined;

    return (
        <>
            <FormScrollView
                ref={scrollViewRef}
                keyboardDismissMode="on-drag"
                contentContainerStyle={tw`pb-4`}>
                {children}
                <CaptionField
                    value={fields.caption}
                    onChange={(caption) => onChange({ caption })}
                />
                <LocationField
                    value={fields.place}
                    onChange={(place) => onChange({ place })}
                    onLocatingChange={setIsLocating}
                    onExpand={(y) => scrollViewRef.current?.scrollTo({ y })}
                />
                <AudienceField value={fields} onChange={onChange} />
            </FormScrollView>
            <Footer>
                <FooterNotes audience={fields} offlineMessage={offlineMessage} />
                <Button {...submitAction} isDisabled={isIncomplete || submitAction.isDisabled} />
            </Footer>
        </>
    );
}
