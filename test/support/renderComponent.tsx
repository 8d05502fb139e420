import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FormatterContext, getI18n } from '../../src/shared/i18n/localization';
import { ServicesContext } from '../../src/shared/platform/PlatformServices';
import { SheetUnderlay } from '../../src/shared/ui/sheets/SheetUnderlay';
import { buildLocalization } from '../builders/buildLocalization';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeDateTimePicker } from '../fakes/DateTimePicker';

/** Renders a shared component in English, with no database or navigator. */
export function renderComponent(element: ReactElement): void {
  const services = { ...createFakeServices(), DateTimePicker: FakeDateTimePicker };
  const i18n = getI18n('en');
  const { formatter } = buildLocalization();

  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <FormatterContext value={formatter}>
              <BottomSheetModalProvider>
                <SheetUnderlay>{children}</SheetUnderlay>
              </BottomSheetModalProvider>
            </FormatterContext>
          </I18nextProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
}
