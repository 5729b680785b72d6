import { noop } from '@tanstack/react-query';
import {
    createContext,
    use,
    useCallback,
    useEffect,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { usePostQuery } from '@/api/posts';
import { CommentsSheet } from '@/components/comments/CommentsSheet';
import type { ColorScheme } from '@/constants/colors';
import { ThemeScope, useTheme } from '@/contexts/ThemeContext';
import { LikesSheet } from './LikesSheet';
import { PostMenuSheet } from './PostMenuSheet';

/** `detailMenu` is the menu of Post Detail, where the post is already open. */
type PostSheetType = 'comments' | 'likes' | 'menu' | 'detailMenu';

interface OpenSheet {
    type: PostSheetType;
    postId: string;
    colorScheme: ColorScheme;
}

const SetOpenSheetContext = createContext<(sheet: OpenSheet | null) => void>(noop);

function PostSheet({ type, postId }: OpenSheet): ReactElement | null {
    const setOpenSheet = use(SetOpenSheetContext);
    const { data: post, isFetching } = usePostQuery(postId);
    const isUnavailable = !post && !isFetching;

    useEffect(() => {
        if (isUnavailable) setOpenSheet(null);
    }, [isUnavailable, setOpenSheet]);

    if (!post) return null;
    const props = { post, onClose: () => setOpenSheet(null) };
    if (type === 'comments') return <CommentsSheet {...props} />;
    if (type === 'likes') return <LikesSheet {...props} />;
    return <PostMenuSheet {...props} isInPostDetail={type === 'detailMenu'} />;
}

/** Holds a post's open sheet outside the lists, which can recycle its card at any time. */
export function PostSheetProvider({ children }: { children: ReactNode }): ReactElement {
    const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
    return (
        <SetOpenSheetContext value={setOpenSheet}>
            {children}
            {openSheet && (
                <ThemeScope colorScheme={openSheet.colorScheme}>
                    <PostSheet key={openSheet.postId} {...openSheet} />
                </ThemeScope>
            )}
        </SetOpenSheetContext>
    );
}

export function useOpenPostSheet(postId: string): (type: PostSheetType) => void {
    const setOpenSheet = use(SetOpenSheetContext);
    const { colorScheme } = useTheme();
    return useCallback(
        (type) => setOpenSheet({ type, postId, colorScheme }),
        [setOpenSheet, postId, colorScheme],
    );
}
