import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  allowsAmountKind,
  selectAmountKind,
  selectRepeatKind,
} from '../../../features/medicines/editor/editorChanges';
import type { EditorChanges } from '../../../features/medicines/editor/editorValues';
import type { ChoiceOption } from '../../../shared/ui/choices/ChoiceProps';
import { RadioList } from '../../../shared/ui/choices/RadioList';
import { SegmentedControl } from '../../../shared/ui/choices/SegmentedControl';
import { BottomSheet } from '../../../shared/ui/sheets/BottomSheet';
import { useEditorForm } from '../form/editorForm';
import {
  AMOUNT_SECTIONS,
  type EditorSection,
  REPEAT_SECTIONS,
  SECTION_ICONS,
  useEditorNavigation,
} from '../form/editorSections';

const SEGMENTS = ['daily', 'weekdays', 'interval', 'more'] as const;

export function RepeatControl(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const navigation = useEditorNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { repeatKind, amountKind } = values;
  // `byWeekday` amounts can omit days, which the segment `daily` would contradict.
  const selectedSegment = SEGMENTS.find(
    segment => segment === repeatKind && amountKind !== 'byWeekday',
  );

  function selectSegment(segment: (typeof SEGMENTS)[number]): void {
    if (segment === 'more') {
      setIsSheetOpen(true);
    } else {
      changeValues(selectRepeatKind(values, segment));
    }
  }

  function openSection(section: EditorSection, changes: EditorChanges): void {
    setIsSheetOpen(false);
    changeValues(changes);
    navigation.navigate(section);
  }

  function createOption<Section extends EditorSection>(section: Section): ChoiceOption<Section> {
    const key: EditorSection = section;
    return {
      value: section,
      label: t(`${key}.title`),
      description: t(`${key}.description`),
      icon: SECTION_ICONS[key],
    };
  }

  function createAmountOption(kind: (typeof AMOUNT_SECTIONS)[number]): ChoiceOption<typeof kind> {
    return allowsAmountKind(values, kind)
      ? createOption(kind)
      : { ...createOption(kind), isDisabled: true, description: t(`${kind}.unavailable`) };
  }

  return (
    <>
      <SegmentedControl
        label={t('repeat.label')}
        options={SEGMENTS.map(segment => ({ value: segment, label: t(`repeat.${segment}`) }))}
        value={selectedSegment ?? 'more'}
        onChange={selectSegment}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('repeat.moreTitle')}
      >
        <RadioList
          showsLabel
          label={t('repeat.whichDays')}
          options={REPEAT_SECTIONS.map(createOption)}
          value={REPEAT_SECTIONS.find(section => section === repeatKind) ?? null}
          onChange={kind => openSection(kind, selectRepeatKind(values, kind))}
        />
        <RadioList
          showsLabel
          label={t('repeat.whichAmounts')}
          options={AMOUNT_SECTIONS.map(createAmountOption)}
          value={AMOUNT_SECTIONS.find(section => section === amountKind) ?? null}
          onChange={kind => openSection(kind, selectAmountKind(values, kind))}
        />
      </BottomSheet>
    </>
  );
}
