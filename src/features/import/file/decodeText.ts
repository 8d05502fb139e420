import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

import { type Language, LANGUAGES } from '../../../shared/i18n/languages';
import type { DeviceLocale } from '../../../shared/platform/deviceSources';

export type CodePage = 'windows-1251' | 'windows-1252';

/**
 * The encoding of Excel's plain CSV, which follows its user's language. Many users choose English
 * over their own language, so for a `chosenLanguage` of `en` the phone's other languages decide.
 */
export function getCodePage(deviceLocale: DeviceLocale, chosenLanguage: Language | null): CodePage {
  const candidates = LANGUAGES.filter(language => language !== 'en');
  const language =
    candidates.find(candidate => candidate === chosenLanguage) ??
    deviceLocale.findBestLanguage(candidates);
  return language === 'ru' ? 'windows-1251' : 'windows-1252';
}

/** A byte order mark, which every UTF-16 export has, takes precedence over `codePage`. */
export function decodeText(bytes: Uint8Array, codePage: CodePage): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : codePage);
}
