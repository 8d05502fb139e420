import type { UserKind } from '../../readings/kinds/kindRepository';
import type { Label } from '../../readings/kinds/label';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import { MAX_KIND_NAME_LENGTH, MAX_KIND_UNIT_LENGTH } from '../../readings/kinds/userKindName';
import { normalizeText } from '../cells/parseLabel';
import type { Column } from '../file/table';

type KindDescription = Omit<UserKind, 'id'>;

function shortenName(name: string): string {
  return name.slice(0, MAX_KIND_NAME_LENGTH).trim();
}

function hasText(label: Label, text: string): boolean {
  return 'text' in label && normalizeText(label.text) === normalizeText(text);
}

/** "Waist (cm)" is Waist, in cm. */
function describeKind({ header, userKind }: Column): KindDescription {
  const [, name = header, unit = ''] = /^(.+?)\s*[([]([^([]*)[)\]]$/.exec(header) ?? [];
  return (
    userKind ?? {
      type: 'custom',
      name: shortenName(name),
      unit: unit.slice(0, MAX_KIND_UNIT_LENGTH),
    }
  );
}

/** The user's kind that has the column's name, unless the column gives another unit. */
export function findUserKind(column: Column, kinds: ReadingKind[]): ReadingKind | undefined {
  const { name, unit } = describeKind(column);
  return kinds.find(
    kind =>
      hasText(kind.name, shortenName(column.header)) ||
      (hasText(kind.name, name) &&
        (unit === '' || kind.type === 'symptom' || hasText(kind.fields[0].unit.label, unit))),
  );
}

/** Names are unique, so beside a Waist in cm, one in inches keeps its whole header as its name. */
export function describeNewKind(column: Column, kinds: ReadingKind[]): KindDescription {
  const description = describeKind(column);
  const isNameTaken = kinds.some(kind => hasText(kind.name, description.name));
  return isNameTaken ? { ...description, name: shortenName(column.header) } : description;
}
