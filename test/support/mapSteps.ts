import type { Coordinates, CreatePostBody } from '@pinfolk/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createPost, type Member } from './factories';

export function createPostAt(
    author: Member,
    { lat, lon }: Coordinates,
    fields: Partial<CreatePostBody> = {},
) {
    return createPost(author, { place: { lat, lon, source: 'current' }, ...fields });
}

/** Waits until the photo markers on the map are exactly those with `expectedLabels`. */
export function expectPhotoMarkers(expectedLabels: string[]) {
    return waitFor(() => {
        expect(screen.getByTestId('map-view')).toBeOnTheScreen();
        const labels = screen
            .queryAllByLabelText(/^\d+ posts?, /)
            .map(({ props }) => props.accessibilityLabel);
        expect(labels.sort()).toEqual(expectedLabels);
    });
}
