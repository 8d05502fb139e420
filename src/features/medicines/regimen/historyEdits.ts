import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import min from 'lodash/min';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { addDays, type LocalDate } from '../../../shared/time/localDate';
import { carryIntoLaterVersion } from './carryChange';
import type { Pause, RegimenHistory, RegimenVersion, RegimenVersions } from './regimen';
import { getVersionOnDate } from './regimenHistory';

const REGIMEN_FIELDS = ['strength', 'doseUnit', 'amountPerSupplyUnit', 'schedule'] as const;

function changesNothing(version: RegimenVersion, previous: RegimenVersion): boolean {
  return (
    isEqual(pick(version, REGIMEN_FIELDS), pick(previous, REGIMEN_FIELDS)) &&
    (version.firstDose === null || isEqual(version.firstDose, previous.firstDose))
  );
}

export function toRegimenVersions(versions: RegimenVersion[]): RegimenVersions {
  const [firstVersion, ...laterVersions] = versions;
  if (firstVersion === undefined) {
    throw new RangeError('versions must have at least 1 element, received 0');
  }
  return [firstVersion, ...laterVersions];
}

/**
 * Puts `replacements` in place of `version`, and carries the difference into the later versions.
 * Drops each of those versions that then equals the one before it.
 */
export function replaceVersion(
  history: RegimenHistory,
  version: RegimenVersion,
  replacements: RegimenVersion[],
): RegimenHistory {
  const index = history.versions.indexOf(version);
  const versions = history.versions.slice(0, index);
  function appendVersion(nextVersion: RegimenVersion): void {
    const previous = versions.at(-1);
    if (nextVersion === version || !previous || !changesNothing(nextVersion, previous)) {
      versions.push(nextVersion);
    }
  }

  replacements.forEach(appendVersion);
  let base = version;
  for (const laterVersion of history.versions.slice(index + 1)) {
    appendVersion(carryIntoLaterVersion(laterVersion, base, versions.at(-1) ?? base));
    base = laterVersion;
  }
  return { versions: toRegimenVersions(versions), pauses: history.pauses };
}

function limitEndDate(version: RegimenVersion, endDate: LocalDate): RegimenVersion {
  const { schedule } = version;
  const endsInTime = schedule.endDate !== null && schedule.endDate <= endDate;
  return endsInTime ? version : { ...version, schedule: { ...schedule, endDate } };
}

/** Ends the versions before `version` on `endDate`, where they were in force after that date. */
export function endEarlierVersions(
  history: RegimenHistory,
  version: RegimenVersion,
  endDate: LocalDate,
): RegimenHistory {
  const versions = history.versions.map((earlierVersion, index) => {
    const nextDate = history.versions[index + 1]?.effectiveDate ?? endDate;
    const isAffected = index < history.versions.indexOf(version) && nextDate > endDate;
    return isAffected ? limitEndDate(earlierVersion, endDate) : earlierVersion;
  });
  return { versions: toRegimenVersions(versions), pauses: history.pauses };
}

/** Removes `pause`, and any version that is still planned for its end. */
export function removePause(
  history: RegimenHistory,
  pause: Pause,
  today: LocalDate,
): RegimenHistory {
  const version = history.versions.find(
    ({ pauseId, effectiveDate }) => pauseId === pause.id && effectiveDate > today,
  );
  return {
    versions: version ? replaceVersion(history, version, []).versions : history.versions,
    pauses: history.pauses.filter(({ id }) => id !== pause.id),
  };
}

function endsBefore(first: Pause, second: Pause): boolean {
  return first.endDate !== null && first.endDate < second.startDate;
}

/** Adds `pause`, extended over any pause that it overlaps. An empty range adds nothing. */
export function addPause(history: RegimenHistory, pause: Pause, today: LocalDate): RegimenHistory {
  if (endsBefore(pause, pause)) {
    return history;
  }
  const [separatePauses, overlappedPauses] = partition(
    history.pauses,
    other => endsBefore(other, pause) || endsBefore(pause, other),
  );
  const mergedPauses = [pause, ...overlappedPauses];
  const endDates = mergedPauses.map(({ endDate }) => endDate);
  const mergedPause = {
    ...pause,
    startDate: min(mergedPauses.map(({ startDate }) => startDate)) ?? pause.startDate,
    endDate: endDates.includes(null) ? null : (max(endDates) ?? null),
  };
  const { versions } = overlappedPauses.reduce(
    (result, overlappedPause) => removePause(result, overlappedPause, today),
    history,
  );
  return { versions, pauses: sortBy([...separatePauses, mergedPause], 'startDate') };
}

/** The first date after `pause`, or `null` if it has no end. */
export function getResumeDate({ endDate }: Pause): LocalDate | null {
  return endDate === null ? null : addDays(endDate, 1);
}

/** Drops everything that is planned after `endDate`, and ends the course on that date. */
export function stopRegimen(history: RegimenHistory, endDate: LocalDate): RegimenHistory {
  const version = getVersionOnDate(history, endDate);
  return {
    versions: toRegimenVersions([
      ...history.versions.slice(0, history.versions.indexOf(version)),
      limitEndDate(version, endDate),
    ]),
    pauses: history.pauses.filter(pause => pause.startDate <= endDate),
  };
}
