import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../commands/settings/saveSettings';
import { useCommand } from '../../commands/useCommand';
import { THEME_PREFERENCES } from '../../features/settings/settings';
import { useSettings } from '../../features/settings/settingsRepository';
import type { ThemePreference } from '../../shared/platform/deviceSources';
import type { IconComponent } from '../../shared/ui/icons/Icon';
import { ChoiceRow } from './ChoiceRow';

const THEME_ICONS: Record<ThemePreference, IconComponent> = {
  system: Smartphone,
  light: Sun,
  dark: Moon,
};

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const changeSettings = useCommand(saveSettings);

  const options = THEME_PREFERENCES.map(value => ({
    value,
    label: t(`theme.options.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <ChoiceRow
      icon={SunMoon}
      label={t('theme.title')}
      options={options}
      value={settings.theme}
      onChange={theme => changeSettings({ theme })}
    />
  );
}
