import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface EditorHeaderProps {
    title: string;
    hasChanges: boolean;
    onSave(): void;
}

/** Done saves the edits and leads to the Composer. Close goes back, and asks if there are changes. */
export function EditorHeader({ title, hasChanges, onSave }: EditorHeaderProps): ReactElement {
    const [isSaved, setIsSaved] = useState(false);

    useDiscardGuard(hasChanges && !isSaved);
    useEffect(() => {
        if (isSaved) router.dismissTo('/composer');
    }, [isSaved]);

    function saveEdits(): void {
        onSave();
        setIsSaved(true);
    }

    return (
        <Header
            title={title}
            dismissal="close"
            action={
                <Button
                    label="Done"
                    variant="plain"
                    size="medium"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    onPress={saveEdits}
                />
            }
        />
    );
}
