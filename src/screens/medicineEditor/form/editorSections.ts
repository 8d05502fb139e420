import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import Hand from 'lucide-react-native/icons/hand';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { RepeatKind } from '../../../features/medicines/editor/editorValues';
import type { IconComponent } from '../../../shared/ui/icons/Icon';

/** The repeat kinds that have a screen of their own. */
export const ADVANCED_KINDS = ['asNeeded', 'weekdayAmounts', 'cycle', 'taper', 'monthly'] as const;

export type AdvancedKind = (typeof ADVANCED_KINDS)[number];

/** A part of the form that is edited on its own screen. It is also that screen's route name. */
export type EditorSection = AdvancedKind | 'timeAmounts' | 'supply';

export type EditorParamList = Record<'main' | EditorSection, undefined>;

export const SECTION_ICONS: Record<EditorSection, IconComponent> = {
  asNeeded: Hand,
  weekdayAmounts: CalendarDays,
  cycle: RefreshCw,
  taper: ChartNoAxesColumnDecreasing,
  monthly: Calendar1,
  timeAmounts: SlidersHorizontal,
  supply: PillBottle,
};

const FIELD_PREFIXES: Record<EditorSection, string[]> = {
  asNeeded: ['minGapHours', 'maxDosesPer24Hours'],
  weekdayAmounts: ['weekdayAmounts'],
  cycle: ['onDayCount', 'offDayCount'],
  taper: ['steps'],
  monthly: ['dayOfMonth'],
  timeAmounts: ['doseTimes.'],
  supply: ['remainingUnits', 'unitsPerDose', 'refillLeadDays'],
};

export function isFieldInSection(field: string, section: EditorSection): boolean {
  return FIELD_PREFIXES[section].some(prefix => field.startsWith(prefix));
}

export function findAdvancedKind(repeatKind: RepeatKind): AdvancedKind | null {
  return ADVANCED_KINDS.find(kind => kind === repeatKind) ?? null;
}

export function useEditorNavigation(): NativeStackNavigationProp<EditorParamList> {
  return useNavigation<NativeStackNavigationProp<EditorParamList>>();
}
