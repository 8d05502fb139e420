import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseAllData } from '../../commands/erase/eraseAllData';
import { useCommandContext } from '../../commands/useCommand';
import { Button } from '../../shared/ui/buttons/Button';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';

interface EraseDataSheetsProps {
  /** Opens the first confirmation. Keep the component mounted, since the second follows `onClose`. */
  isOpen: boolean;
  onClose: () => void;
  /** Selects the wording of the first confirmation. Defaults to `request`. */
  reason?: 'request' | 'forgottenPassword';
}

/** Erases all data after two confirmations. */
export function EraseDataSheets({
  isOpen,
  onClose,
  reason = 'request',
}: EraseDataSheetsProps): ReactNode {
  const { t } = useTranslation('lock');
  const context = useCommandContext();
  const [finalStep, setFinalStep] = useState<'closed' | 'open' | 'failed'>('closed');

  function closeFinalStep(): void {
    setFinalStep('closed');
  }

  // The failure is shown in the sheet, because the lock screen displays no toasts.
  async function handleErase(): Promise<void> {
    try {
      await eraseAllData(context);
    } catch (error) {
      context.services.logger.logError('eraseAllData', error);
      setFinalStep('failed');
    }
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(`erase.${reason}.title`)}
        message={t(`erase.${reason}.message`)}
        actions={[
          { label: t('erase.start'), variant: 'danger', onPress: () => setFinalStep('open') },
        ]}
      />
      <BottomSheet
        isOpen={finalStep !== 'closed'}
        onClose={closeFinalStep}
        title={t('erase.final.title')}
        message={t('erase.final.message')}
        footer={
          <>
            {finalStep === 'failed' && <FieldError message={t('erase.final.failed')} />}
            <Button variant="tinted" label={t('erase.final.keep')} onPress={closeFinalStep} />
            <Button variant="danger" label={t('erase.final.confirm')} onPress={handleErase} />
          </>
        }
      />
    </>
  );
}
