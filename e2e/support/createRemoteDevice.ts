import type { Page } from '@playwright/test';

import type { PreviewDevice } from '../../dev/device/PreviewDevice';

/** `window.previewDevice`, called from Node. */
export type RemoteDevice = {
  [Name in keyof PreviewDevice]: (
    ...parameters: Parameters<PreviewDevice[Name]>
  ) => Promise<Awaited<ReturnType<PreviewDevice[Name]>>>;
};

export function createRemoteDevice(page: Page): RemoteDevice {
  function callInPage(name: keyof PreviewDevice, parameters: unknown[]): Promise<unknown> {
    return page.evaluate(
      (call): unknown => Reflect.apply(window.previewDevice[call.name], null, call.parameters),
      { name, parameters },
    );
  }

  return new Proxy({} as RemoteDevice, {
    get(_target, name: keyof PreviewDevice) {
      return (...parameters: unknown[]) => callInPage(name, parameters);
    },
  });
}
