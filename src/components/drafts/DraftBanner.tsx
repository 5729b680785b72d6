import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '@/components/composer/ItemThumbnail';
import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useDrafts } from '@/hooks/useDrafts';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { canRetryDraft, describeDraftState, findFeaturedDraft } from '@/lib/draftSummary';
import { formatCount } from '@/lib/format';
import { DraftStatus } from './DraftStatus';

/** The state of the unsent posts, which opens Drafts. Renders nothing when there are none. */
export function DraftBanner(): ReactElement | null {
    const { tw } = useTheme();
    const { draftManager } = useServices();
    const hasThumbnail = !useIsCompactWidth();
    const drafts = useDrafts();
    const draft = findFeaturedDraft(drafts);
    if (!draft) return null;
    const canRetry = canRetryDraft(draft);

    return (
        <View style={tw`flex-row items-center bg-fill`}>
            <Touchable
                aria-label={`${formatCount(drafts.length, 'draft')}, ${describeDraftState(draft.state).title}`}
                onPress={() => router.navigate('/drafts')}
                style={tw`flex-1 flex-row items-center gap-3 px-3 py-2.5`}>
                {hasThumbnail && (
                    <View>
                        <ItemThumbnail item={draft.items[0]} width={42} height={42} />
                        {drafts.length > 1 && (
                            <CountBadge
                                count={drafts.length}
                                style={tw`absolute -top-1.5 -right-1.5`}
                            />
                        )}
                    </View>
                )}
                <View style={tw`flex-1`}>
                    <DraftStatus state={draft.state} maxFontScale={MAX_CONTROL_FONT_SCALE} />
                </View>
                {!canRetry && <Icon name="chevron-forward" size={18} color="label-tertiary" />}
            </Touchable>
            {canRetry && (
                <Button
                    label="Retry"
                    size="small"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    style={tw`mr-3`}
                    onPress={draftManager.retryDrafts}
                />
            )}
        </View>
    );
}
