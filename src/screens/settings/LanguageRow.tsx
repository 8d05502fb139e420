import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../commands/settings/saveSettings';
import { useCommand } from '../../commands/useCommand';
import { useSettings } from '../../features/settings/settingsRepository';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../shared/i18n/languages';
import { getLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/PlatformServices';
import { ChoiceRow } from './ChoiceRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { locale } = useServices();
  const settings = useSettings();
  const changeSettings = useCommand(saveSettings);
  const deviceLanguage = getLocalization(locale, null).formatter.language;

  const options = [
    {
      value: null,
      label: t('language.followDevice'),
      description: NATIVE_LANGUAGE_NAMES[deviceLanguage],
    },
    ...LANGUAGES.map(value => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
  ];

  return (
    <ChoiceRow
      icon={Languages}
      label={t('language.title')}
      options={options}
      value={settings.language}
      valueLabel={NATIVE_LANGUAGE_NAMES[settings.language ?? deviceLanguage]}
      onChange={language => changeSettings({ language })}
    />
  );
}
