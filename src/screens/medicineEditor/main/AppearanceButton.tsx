import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { SHAPE_COLORS } from '../../../shared/theme/shapeColors';
import { SHAPE_NAMES } from '../../../shared/theme/shapeNames';
import { Button } from '../../../shared/ui/buttons/Button';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import { Icon } from '../../../shared/ui/icons/Icon';
import { BottomSheet } from '../../../shared/ui/sheets/BottomSheet';
import { MedicineShape } from '../../../widgets/medicines/MedicineShape';
import { useEditorForm } from '../form/EditorFormContext';
import { AppearanceOptions } from './AppearanceOptions';

const SHAPE_SIZE = 56;

export function AppearanceButton(): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const { values, changeValues } = useEditorForm();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const appearance = { form: values.form, shape: values.shape, color: values.color };

  return (
    <>
      <Touchable aria-label={t('appearance.title')} onPress={() => setIsOpen(true)}>
        <MedicineShape appearance={appearance} size={SHAPE_SIZE} />
        <View style={styles.badge}>
          <Icon icon={Pencil} color="onAccent" size={10} strokeWidth={2.6} />
        </View>
      </Touchable>
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('appearance.title')}>
        <AppearanceOptions
          label={t('appearance.shape')}
          options={SHAPE_NAMES.map(shape => ({
            value: { ...appearance, shape },
            label: t(`appearance.shapeName.${shape}`),
          }))}
          value={appearance}
          onChange={changeValues}
        />
        <AppearanceOptions
          label={t('appearance.color')}
          options={SHAPE_COLORS.map(color => ({
            value: { ...appearance, color },
            label: t(`appearance.colorName.${color}`),
          }))}
          value={appearance}
          onChange={changeValues}
        />
        <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
      </BottomSheet>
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
