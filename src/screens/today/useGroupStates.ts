import { useNavigationState } from '@react-navigation/native';
import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useEffect, useState } from 'react';

import { useServices } from '../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../shared/time/currentTime';
import { listOpenGroupKeys, type TodayGroup } from './todayGroups';

/** A `fixed` group is open and has no toggle. */
export type GroupState = 'fixed' | 'collapsed' | 'expanded';

interface GroupStates {
  getGroupState: (groupKey: string) => GroupState;
  toggleGroup: (groupKey: string) => void;
}

/** True from when the user comes to the Today tab until they leave that tab or the app. */
function useIsTodayInUse(): boolean {
  const { appState } = useServices();
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Today');
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(
    () => appState.onChange(status => setIsInBackground(status === 'background')),
    [appState],
  );

  return isTabSelected && !isInBackground;
}

/** A group that has been open during the current use of Today never collapses by itself. */
export function useGroupStates(groups: TodayGroup[], highlightedIds: string[]): GroupStates {
  const { clock } = useServices();
  const isInUse = useIsTodayInUse();
  const [fixedKeys, setFixedKeys] = useState<string[]>([]);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);

  // On a return from the background, the statuses in `groups` can be hours older than the clock.
  const openKeys = listOpenGroupKeys(groups, highlightedIds, readCurrentTime(clock));

  if (isInUse && difference(openKeys, fixedKeys).length > 0) {
    setFixedKeys(union(fixedKeys, openKeys));
  }
  if (!isInUse && fixedKeys.length + expandedKeys.length > 0) {
    setFixedKeys([]);
    setExpandedKeys([]);
  }

  return {
    getGroupState(groupKey) {
      if (openKeys.includes(groupKey) || fixedKeys.includes(groupKey)) {
        return 'fixed';
      }
      return expandedKeys.includes(groupKey) ? 'expanded' : 'collapsed';
    },
    toggleGroup: groupKey => setExpandedKeys(keys => xor(keys, [groupKey])),
  };
}
