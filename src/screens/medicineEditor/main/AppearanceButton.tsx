import pick from 'lodash/pick';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { APPEARANCE_FIELDS } from '../../../features/medicines/medicine';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import { Icon } from '../../../shared/ui/icons/Icon';
import { AppearanceSheet } from '../../../widgets/medicines/appearance/AppearanceSheet';
import { MedicineShape } from '../../../widgets/medicines/MedicineShape';
import { useEditorForm } from '../form/editorForm';

const SHAPE_SIZE = 48;

export function AppearanceButton(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const appearance = pick(values, APPEARANCE_FIELDS);

  return (
    <>
      <Touchable aria-label={t('appearance.open')} onPress={() => setIsOpen(true)}>
        <MedicineShape appearance={appearance} size={SHAPE_SIZE} />
        <View style={styles.badge}>
          <Icon icon={Pencil} color="onAccent" size={10} strokeWidth={2.6} />
        </View>
      </Touchable>
      <AppearanceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={appearance}
        onChange={changeValues}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  badge: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
