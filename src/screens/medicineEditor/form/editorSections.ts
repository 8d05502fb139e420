import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import Hand from 'lucide-react-native/icons/hand';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { FieldGroup } from '../../../features/medicines/editor/parseEditorValues';
import type { IconComponent } from '../../../shared/ui/icons/Icon';

export const SECTION_ICONS = {
  asNeeded: Hand,
  weekly: CalendarRange,
  monthly: Calendar1,
  cycle: RefreshCw,
  byTime: SlidersHorizontal,
  byWeekday: CalendarDays,
  steps: ChartNoAxesColumnDecreasing,
  supply: PillBottle,
} satisfies Partial<Record<FieldGroup, IconComponent>>;

/** A group of fields that is edited on its own screen. It is also that screen's route name. */
export type EditorSection = keyof typeof SECTION_ICONS;

export type EditorParamList = Record<'main' | EditorSection, undefined>;

// The two lists that "More" offers.
export const REPEAT_SECTIONS = ['asNeeded', 'weekly', 'monthly', 'cycle'] as const;
export const AMOUNT_SECTIONS = ['steps', 'byWeekday'] as const;

export function useEditorNavigation(): NativeStackNavigationProp<EditorParamList> {
  return useNavigation<NativeStackNavigationProp<EditorParamList>>();
}
