import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/localization';
import type { DateTimePickerProps } from '../../platform/DateTimePickerProps';
import { useServices } from '../../platform/PlatformServices';
import { useTheme } from '../../theme/ThemeProvider';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';

interface DateTimePickerModalProps extends Omit<
  DateTimePickerProps,
  'confirmLabel' | 'cancelLabel' | 'localeTag' | 'colorScheme' | 'onCancel'
> {
  isOpen: boolean;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

/** The platform's date or time picker, in the app's language and color scheme. */
export function DateTimePickerModal({
  isOpen,
  onClose,
  onConfirm,
  ...pickerProps
}: DateTimePickerModalProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { localeTag } = useFormatter();
  const { colorScheme } = useTheme();
  const isContentHidden = useContext(ContentHiddenContext);

  if (!isOpen || isContentHidden) {
    return null;
  }
  return (
    <DateTimePicker
      {...pickerProps}
      confirmLabel={t('done')}
      cancelLabel={t('cancel')}
      localeTag={localeTag}
      colorScheme={colorScheme}
      onCancel={onClose}
      onConfirm={value => {
        onClose();
        onConfirm(value);
      }}
    />
  );
}
