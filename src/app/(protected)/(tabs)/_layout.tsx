import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { ThemeScope, useTheme } from '@/contexts/ThemeContext';

export default function TabLayout(): ReactElement {
    const { colorScheme } = useTheme();
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => {
                const isFeedActive = props.state.routes[props.state.index]?.name === 'index';
                return (
                    <ThemeScope colorScheme={isFeedActive ? 'dark' : colorScheme}>
                        <TabBar {...props} />
                    </ThemeScope>
                );
            }}
        />
    );
}
