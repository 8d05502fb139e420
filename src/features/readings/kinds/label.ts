import type readings from '../../../shared/i18n/locales/en/readings.json';
import type { Localization } from '../../../shared/i18n/localization';

type CatalogKey<Group extends 'kind' | 'field' | 'unit'> =
  `${Group}.${keyof (typeof readings)[Group] & string}`;

/** The name of a kind, field or unit: a key of the `readings` catalog, or the user's own text. */
export type Label =
  { key: CatalogKey<'kind'> | CatalogKey<'field'> | CatalogKey<'unit'> } | { text: string };

export function formatLabel(label: Label, { t }: Pick<Localization, 't'>): string {
  return 'text' in label ? label.text : t(`readings:${label.key}`);
}
