import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRepeatKind } from '../../../features/medicines/editor/editorChanges';
import { SegmentedControl } from '../../../shared/ui/choices/SegmentedControl';
import { ChoiceSheet } from '../../../shared/ui/sheets/ChoiceSheet';
import { useEditorForm } from '../form/EditorFormContext';
import {
  ADVANCED_KINDS,
  type AdvancedKind,
  findAdvancedKind,
  SECTION_ICONS,
  useEditorNavigation,
} from '../form/editorSections';

const SEGMENTS = ['daily', 'weekdays', 'interval', 'more'] as const;

export function RepeatControl(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const navigation = useEditorNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSegment(segment: (typeof SEGMENTS)[number]): void {
    if (segment === 'more') {
      setIsSheetOpen(true);
    } else {
      changeValues(selectRepeatKind(values, segment));
    }
  }

  function openAdvancedKind(kind: AdvancedKind): void {
    changeValues(selectRepeatKind(values, kind));
    navigation.navigate(kind);
  }

  return (
    <>
      <SegmentedControl
        label={t('repeat.label')}
        options={SEGMENTS.map(segment => ({ value: segment, label: t(`repeat.${segment}`) }))}
        value={SEGMENTS.find(segment => segment === values.repeatKind) ?? 'more'}
        onChange={selectSegment}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('repeat.moreTitle')}
        options={ADVANCED_KINDS.map(kind => ({
          value: kind,
          label: t(`${kind}.title`),
          description: t(`${kind}.description`),
          icon: SECTION_ICONS[kind],
        }))}
        value={findAdvancedKind(values.repeatKind)}
        onChange={openAdvancedKind}
      />
    </>
  );
}
