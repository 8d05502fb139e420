import type { TargetRange } from '../../features/readings/kinds/createReadingKind';
import {
  deleteKindRow,
  disableKind,
  enableKind,
  listReadingKinds,
  replaceTargetRanges,
  upsertUserKind,
  type UserKind,
} from '../../features/readings/kinds/kindRepository';
import { isValidKindName, MAX_KIND_NAME_LENGTH } from '../../features/readings/kinds/userKindName';
import { RefusalError } from '../../shared/errors/RefusalError';
import type { Database } from '../../shared/platform/DatabaseDriver';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';
import { runReadingWrite } from './runReadingWrite';

function assertAnyKindEnabled(database: Database): void {
  if (!listReadingKinds(database).some(kind => kind.isEnabled)) {
    throw new RefusalError('lastReadingKind');
  }
}

export function setKindEnabled(
  context: CommandContext,
  kindId: string,
  isEnabled: boolean,
): Promise<void> {
  return runReadingWrite(context, database => {
    if (isEnabled) {
      enableKind(database, kindId, context.services.locale.getRegion());
    } else {
      disableKind(database, kindId);
      assertAnyKindEnabled(database);
    }
  });
}

/** Creates the kind, or renames the one with its id. */
export function saveUserKind(context: CommandContext, kind: UserKind): Promise<void> {
  return runReadingWrite(context, database => {
    if (!isValidKindName(kind.name)) {
      throw new RangeError(
        `kind.name must have visible text, and at most ${MAX_KIND_NAME_LENGTH} characters`,
      );
    }
    upsertUserKind(database, { ...kind, name: kind.name.trim(), unit: kind.unit.trim() });
  });
}

/** Only for a kind without readings: their foreign key fails the write. */
export function deleteUserKind(context: CommandContext, kindId: string): Promise<void> {
  return runReadingWrite(context, database => {
    deleteKindRow(database, kindId);
    assertAnyKindEnabled(database);
  });
}

export function saveTargetRanges(
  context: CommandContext,
  kindId: string,
  ranges: TargetRange[],
): Promise<void> {
  return runWrite(context, ['readings'], database => replaceTargetRanges(database, kindId, ranges));
}
