import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRequestsQuery } from '@/api/requests';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { formatCount } from '@/lib/format';

interface TabProps {
    label: string;
    icon: 'home' | 'map' | 'camera' | 'people' | 'person-circle';
    isActive?: boolean;
    requestCount?: number;
    onPress(): void;
}

function Tab({ label, icon, isActive = false, requestCount = 0, onPress }: TabProps): ReactElement {
    const { tw } = useTheme();
    return (
        <Touchable
            role="tab"
            aria-label={
                requestCount > 0 ? `${label}, ${formatCount(requestCount, 'request')}` : label
            }
            aria-selected={isActive}
            onPress={onPress}
            style={tw`h-13 flex-1 items-center justify-center`}>
            <View>
                <Icon
                    name={isActive ? icon : `${icon}-outline`}
                    size={27}
                    color={isActive ? 'primary-text' : 'label-tertiary'}
                />
                {requestCount > 0 && (
                    <CountBadge count={requestCount} style={tw`absolute -top-1.5 -right-3`} />
                )}
            </View>
        </Touchable>
    );
}

/** The Camera opens as a full-screen stack screen, so that closing it returns to the same tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { tw } = useTheme();
    const requestCount = useRequestsQuery().data?.length;

    function getRouteProps(routeName: string): Pick<TabProps, 'isActive' | 'onPress'> {
        const route = state.routes.find(({ name }) => name === routeName);
        const isActive = route === state.routes[state.index];
        return {
            isActive,
            onPress() {
                // `useScrollToTop` listens for this event.
                navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
                if (!isActive) navigation.navigate(routeName);
            },
        };
    }

    return (
        <View
            role="tablist"
            style={[
                tw`hairline-t flex-row border-separator bg-canvas`,
                { paddingBottom: insets.bottom },
            ]}>
            <Tab label="Feed" icon="home" {...getRouteProps('index')} />
            <Tab label="Map" icon="map" {...getRouteProps('map')} />
            <Tab label="Camera" icon="camera" onPress={() => router.navigate('/camera')} />
            <Tab
                label="Friends"
                icon="people"
                requestCount={requestCount}
                {...getRouteProps('friends')}
            />
            <Tab label="Me" icon="person-circle" {...getRouteProps('me')} />
        </View>
    );
}
