import { useMemo } from 'react';

import { useLocalization } from '../../shared/i18n/localization';
import { useSettings } from '../settings/useSettings';
import type { ReadingLocalization } from './formatReading';

export function useReadingLocalization(): ReadingLocalization {
  const localization = useLocalization();
  const { glucoseUnit, weightUnit } = useSettings();
  return useMemo(
    () => ({ ...localization, units: { glucoseUnit, weightUnit } }),
    [localization, glucoseUnit, weightUnit],
  );
}
