import capitalize from 'lodash/capitalize';
import Shapes from 'lucide-react-native/icons/shapes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDrawing, isPillForm } from '../../../features/medicines/medicine';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { PILL_SHAPES } from '../../../shared/theme/drawings';
import { Button } from '../../../shared/ui/buttons/Button';
import { ChoiceTiles } from '../../../shared/ui/choices/ChoiceTiles';
import { DrawingImage } from '../../../shared/ui/graphics/drawings/DrawingGroup';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../../shared/ui/sheets/BottomSheet';
import { Text } from '../../../shared/ui/text/Text';
import { MedicineShape } from '../MedicineShape';
import { type AppearanceSheetProps, BackgroundSheet } from './BackgroundSheet';
import { ColorSwatches } from './ColorSwatches';

const PREVIEW_SIZE = 116;
const TILE_DRAWING_SIZE = 38;

/** Every form has a color. Tablets and capsules also have a shape. */
export function AppearanceSheet({
  isOpen,
  onClose,
  value,
  onChange,
}: AppearanceSheetProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const styles = useStyles();
  const [isBackgroundSheetOpen, setIsBackgroundSheetOpen] = useState(false);
  const drawing = getDrawing(value);
  const backgroundName = t('appearance.backgroundName', {
    color: t(`appearance.colorName.${value.color}`),
    shape: t(`appearance.shapeName.${value.shape}`),
  });

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('appearance.title')}
        isTitleHidden
        footer={<Button label={t('common:done')} onPress={onClose} />}
      >
        <Text role="heading" variant="heading" isCentered>
          {t('appearance.title')}
        </Text>
        <View style={styles.preview}>
          <MedicineShape appearance={value} size={PREVIEW_SIZE} />
        </View>
        {isPillForm(value.form) && (
          <ChoiceTiles
            label={t('appearance.pillShape')}
            maxColumnCount={3}
            options={PILL_SHAPES.map(name => ({
              value: name,
              label: t(`appearance.pillShapeName.${name}`),
            }))}
            renderImage={name => (
              <DrawingImage drawing={{ ...drawing, name }} size={TILE_DRAWING_SIZE} />
            )}
            value={PILL_SHAPES.find(name => name === drawing.name) ?? null}
            onChange={pillShape => onChange({ ...value, pillShape })}
          />
        )}
        <View>
          <ColorSwatches
            label={t('appearance.color')}
            value={drawing.primaryColor}
            onChange={primaryColor => onChange({ ...value, primaryColor })}
          />
          {drawing.name === 'capsule' && (
            <ColorSwatches
              label={t('appearance.secondaryColor')}
              value={drawing.secondaryColor}
              onChange={secondaryColor => onChange({ ...value, secondaryColor })}
            />
          )}
          <ListRow
            icon={Shapes}
            title={t('appearance.background')}
            value={capitalize(backgroundName)}
            onPress={() => setIsBackgroundSheetOpen(true)}
          />
        </View>
      </BottomSheet>
      <BackgroundSheet
        isOpen={isBackgroundSheetOpen}
        onClose={() => setIsBackgroundSheetOpen(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const useStyles = createStyleHook(() => ({
  preview: { alignItems: 'center' },
}));
