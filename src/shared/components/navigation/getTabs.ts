import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

/** Describes each route of a tab navigator for a custom tab bar. */
export function getTabs({ state, descriptors, navigation }: BottomTabBarProps) {
  return state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isFocused = state.index === index;

    const onPress = () => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };

    return {
      key: route.key,
      routeName: route.name,
      label: options?.title ?? route.name,
      renderIcon: options?.tabBarIcon,
      isFocused,
      onPress,
    };
  });
}
