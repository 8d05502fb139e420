import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { IconComponent } from '../icons/Icon';
import { useColumnLayout } from '../layout/useColumnLayout';
import { TAB_PADDING, TabBarItem } from './TabBarItem';
import { useTabLabelScale } from './useTabLabelScale';

interface TabBarProps extends BottomTabBarProps {
  /** Each tab's icon, by route name. Its label is the screen's `title` option. */
  icons: Record<string, IconComponent>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps): ReactNode {
  const styles = useStyles();
  const columns = useColumnLayout(state.routes.length, TAB_PADDING);
  const tabs = state.routes.map(route => ({
    route,
    label: descriptors[route.key]?.options.title ?? route.name,
  }));
  const labelScale = useTabLabelScale(tabs.map(tab => tab.label));

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
      data: { behavior: { scrollToTop: isSelected, popToTop: isSelected } },
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={columns.measureRow}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map(({ route, label }, index) => (
        <TabBarItem
          key={route.key}
          label={label}
          icon={icons[route.name]}
          isSelected={index === state.index}
          maxLabelScale={labelScale.maxScale}
          minWidth={columns.minWidth}
          onLabelLayout={event => {
            columns.measureLabel(index, event);
            labelScale.measureLabel(label, event);
          }}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
