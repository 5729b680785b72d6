import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({
    overlay: { position: 'absolute', pointerEvents: 'box-none' },
});

/** An absolutely positioned container whose empty area lets touches through. */
export function Overlay({ style, ...viewProps }: ViewProps): ReactElement {
    return <View style={[styles.overlay, style]} {...viewProps} />;
}
