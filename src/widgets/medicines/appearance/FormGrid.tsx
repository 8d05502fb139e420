import difference from 'lodash/difference';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDICINE_FORMS, type MedicineForm } from '../../../features/medicines/medicine';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { FORM_DRAWINGS } from '../../../shared/theme/drawings';
import { ChoiceTiles } from '../../../shared/ui/choices/ChoiceTiles';
import { DrawingImage } from '../../../shared/ui/graphics/drawings/DrawingGroup';
import { Icon } from '../../../shared/ui/icons/Icon';

const DRAWING_SIZE = 34;
const OTHER_FORMS: MedicineForm[] = ['cream', 'spray', 'other'];
const MAIN_FORMS: MedicineForm[] = [...difference(MEDICINE_FORMS, OTHER_FORMS), 'other'];

interface FormGridProps {
  value: MedicineForm;
  onChange: (form: MedicineForm) => void;
}

function renderDrawing(form: MedicineForm): ReactNode {
  return <DrawingImage drawing={FORM_DRAWINGS[form]} size={DRAWING_SIZE} />;
}

/** The common forms. Choosing "Other" shows the remaining ones under them. */
export function FormGrid({ value, onChange }: FormGridProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'medicines']);
  const styles = useStyles();
  const isOtherForm = OTHER_FORMS.includes(value);
  const otherImage = (
    <View style={styles.otherImage}>
      <Icon icon={Ellipsis} strokeWidth={2.4} />
    </View>
  );

  return (
    <>
      <ChoiceTiles
        label={t('form')}
        maxColumnCount={4}
        options={MAIN_FORMS.map(form => ({ value: form, label: t(`medicines:form.${form}`) }))}
        renderImage={form => (form === 'other' ? otherImage : renderDrawing(form))}
        value={isOtherForm ? 'other' : value}
        onChange={form => onChange(form === 'other' && isOtherForm ? value : form)}
      />
      {isOtherForm && (
        <ChoiceTiles
          label={t('otherForms')}
          maxColumnCount={OTHER_FORMS.length}
          options={OTHER_FORMS.map(form => ({
            value: form,
            label: form === 'other' ? t('unlistedForm') : t(`medicines:form.${form}`),
          }))}
          renderImage={renderDrawing}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  otherImage: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
