import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { v4 as createUuid } from 'uuid';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { getMinuteOfDay, type LocalTime } from '../../../shared/time/localTime';
import type { DoseTime, DoseTimeDraft } from './schedule';

const MAX_MIDNIGHT_MOVE_MINUTES = 4 * MINUTES_PER_HOUR;

export type PreviousTime = Pick<DoseTime, 'id' | 'localTime'>;

/** The dose that was at `previous.localTime` is now at `localTime`. */
interface TimeMove {
  previous: PreviousTime;
  localTime: LocalTime;
}

/** Both lists are in chronological order, and hold only the times that are not paired yet. */
type PairingRule = (previousTimes: PreviousTime[], localTimes: LocalTime[]) => TimeMove[];

function getDistanceWithinDay({ previous, localTime }: TimeMove): number {
  return Math.abs(getMinuteOfDay(localTime) - getMinuteOfDay(previous.localTime));
}

function getShortestDistance(move: TimeMove): number {
  return Math.min(getDistanceWithinDay(move), MINUTES_PER_DAY - getDistanceWithinDay(move));
}

/** If true, `move` puts the dose on another date, so the time needs a new id. */
function crossesMidnight(move: TimeMove): boolean {
  return MINUTES_PER_DAY - getDistanceWithinDay(move) <= MAX_MIDNIGHT_MOVE_MINUTES;
}

/** Whether `doseTimes` replaces `previous` with a time shortly after the next midnight. */
export function movesPastMidnight(previous: PreviousTime, doseTimes: DoseTime[]): boolean {
  return (
    !doseTimes.some(({ id }) => id === previous.id) &&
    doseTimes.some(
      ({ localTime }) => localTime < previous.localTime && crossesMidnight({ previous, localTime }),
    )
  );
}

/** A move across midnight continues no time, unless it returns to one that was left there. */
function findContinuedTime(
  move: TimeMove,
  unpairedTimes: PreviousTime[],
): PreviousTime | undefined {
  return crossesMidnight(move)
    ? unpairedTimes.find(previous =>
        crossesMidnight({ previous, localTime: move.previous.localTime }),
      )
    : move.previous;
}

function listPossibleMoves(previousTimes: PreviousTime[], localTimes: LocalTime[]): TimeMove[] {
  return previousTimes.flatMap(previous => localTimes.map(localTime => ({ previous, localTime })));
}

/** Pairs times on both sides of midnight that are each other's nearest. */
const pairAcrossMidnight: PairingRule = (previousTimes, localTimes) => {
  const moves = listPossibleMoves(previousTimes, localTimes);
  return moves.filter(crossesMidnight).filter(move => {
    const alternatives = moves.filter(
      other => other.previous === move.previous || other.localTime === move.localTime,
    );
    return minBy(alternatives, getShortestDistance) === move;
  });
};

/** Pairs as many times as possible, in order, with the least total movement. Earlier wins a tie. */
const pairInOrder: PairingRule = (previousTimes, localTimes) => {
  const [previous, ...laterPreviousTimes] = previousTimes;
  const [localTime, ...laterLocalTimes] = localTimes;
  if (previous === undefined || localTime === undefined) {
    return [];
  }
  const withFirst = [{ previous, localTime }, ...pairInOrder(laterPreviousTimes, laterLocalTimes)];
  if (previousTimes.length === localTimes.length) {
    return withFirst;
  }
  const withoutFirst =
    previousTimes.length > localTimes.length
      ? pairInOrder(laterPreviousTimes, localTimes)
      : pairInOrder(previousTimes, laterLocalTimes);
  return sumBy(withFirst, getDistanceWithinDay) <= sumBy(withoutFirst, getDistanceWithinDay)
    ? withFirst
    : withoutFirst;
};

/**
 * Gives each time the id of the previous time that it continues, or else a new id. Where an id
 * repeats in `previousTimes`, the entry whose time is added again counts, or else the first.
 * Returns chronological order.
 */
export function assignDoseTimeIds(
  drafts: DoseTimeDraft[],
  previousTimes: PreviousTime[],
): DoseTime[] {
  const sortedDrafts = sortBy(drafts, draft => draft.localTime);
  const draftIdByTime = new Map(drafts.map(({ localTime, id }) => [localTime, id]));

  const isAddedAgain = ({ localTime }: PreviousTime): boolean =>
    draftIdByTime.get(localTime) === null;
  // Precedes `pairCarriedIds`, so that moving 08:00 away and adding 08:00 again leaves it unchanged.
  const pairUnchangedTimes: PairingRule = (...times) =>
    listPossibleMoves(...times).filter(
      ({ previous, localTime }) => isAddedAgain(previous) && previous.localTime === localTime,
    );
  const pairCarriedIds: PairingRule = (...times) =>
    listPossibleMoves(...times).filter(
      ({ previous, localTime }) => draftIdByTime.get(localTime) === previous.id,
    );

  const unchangedTimes = uniqBy(previousTimes.filter(isAddedAgain), 'localTime');
  const unpairedPreviousTimes = new Set(
    sortBy(uniqBy([...unchangedTimes, ...previousTimes], 'id'), 'localTime'),
  );
  const unpairedLocalTimes = new Set(sortedDrafts.map(draft => draft.localTime));
  const moves: TimeMove[] = [];
  for (const pairTimes of [pairUnchangedTimes, pairCarriedIds, pairAcrossMidnight, pairInOrder]) {
    for (const move of pairTimes([...unpairedPreviousTimes], [...unpairedLocalTimes])) {
      if (unpairedPreviousTimes.has(move.previous) && unpairedLocalTimes.has(move.localTime)) {
        unpairedPreviousTimes.delete(move.previous);
        unpairedLocalTimes.delete(move.localTime);
        moves.push(move);
      }
    }
  }

  const idByTime = new Map<LocalTime, string>();
  for (const move of moves) {
    const continuedTime = findContinuedTime(move, [...unpairedPreviousTimes]);
    if (continuedTime) {
      unpairedPreviousTimes.delete(continuedTime);
      idByTime.set(move.localTime, continuedTime.id);
    }
  }
  return sortedDrafts.map(draft => ({
    ...draft,
    id: idByTime.get(draft.localTime) ?? createUuid(),
  }));
}
