import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { RowError } from '../../../shared/ui/pickers/RowError';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { useEditorForm } from '../form/editorForm';
import { type EditorSection, SECTION_ICONS, useEditorNavigation } from '../form/editorSections';

interface SectionRowProps {
  section: EditorSection;
  value?: string;
  description?: string;
  /** Adds a button that turns the section off. */
  onRemove?: () => void;
}

/** Summarizes a section, shows its first error and opens its screen. */
export function SectionRow({ section, value, description, onRemove }: SectionRowProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const { findSectionError } = useEditorForm();
  const navigation = useEditorNavigation();
  const styles = useStyles();
  const message = findSectionError(section);
  const title = t(`${section}.title`);

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.row}>
          <ListRow
            icon={SECTION_ICONS[section]}
            title={title}
            value={value}
            description={description}
            hasChevron={!onRemove}
            onPress={() => navigation.navigate(section)}
          />
        </View>
        {onRemove && (
          <IconButton
            icon={X}
            color="textSecondary"
            accessibilityLabel={t('common:remove', { label: title })}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
      <RowError message={message && t('error.inSection', { message })} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  removeButton: { marginEnd: -spacing.md },
}));
