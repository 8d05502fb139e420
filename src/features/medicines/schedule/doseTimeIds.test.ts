import { assignDoseTimeIds } from './doseTimeIds';

/** The previous times have the ids a, b and c. A draft is `HH:mm`, or `HH:mm id` if it carries one. */
function assignIds(previousTimes, drafts) {
  const doseTimes = assignDoseTimeIds(
    drafts.map(draft => ({
      localTime: draft.slice(0, 5),
      id: draft.slice(6) || null,
      doseAmount: null,
    })),
    previousTimes.map((localTime, index) => ({ id: 'abc'[index], localTime })),
  );
  return doseTimes.map(({ id }) => (id.length === 1 ? id : 'new'));
}

it.each([
  [
    'keeps the id that a changed time carries',
    ['08:00', '12:00'],
    ['12:00 a', '16:00 b'],
    ['a', 'b'],
  ],
  ['keeps the id of an unchanged time', ['08:00', '20:00'], ['07:00', '08:00'], ['b', 'a']],
  ['treats a time that is added again as unchanged', ['08:00'], ['08:00', '20:00 a'], ['a', 'new']],
  ['pairs replaced times in their order', ['08:00', '12:00'], ['11:00', '15:00'], ['a', 'b']],
  ['pairs with the least movement', ['08:00', '14:00', '20:00'], ['09:00', '21:00'], ['a', 'c']],
  ['pairs the earlier previous time on a tie', ['08:00', '20:00'], ['14:00'], ['a']],
  ['pairs the earlier new time on a tie', ['14:00'], ['08:00', '20:00'], ['a', 'new']],
  ['renews an id that moves 4 hours across midnight', ['22:00'], ['02:00 a'], ['new']],
  ['keeps an id that moves further across midnight', ['22:00'], ['02:01 a'], ['a']],
  [
    'leaves the other times out of a move across midnight',
    ['08:00', '23:00'],
    ['00:00', '09:00'],
    ['new', 'a'],
  ],
])('%s', (_, previousTimes, drafts, expectedIds) => {
  expect(assignIds(previousTimes, drafts)).toEqual(expectedIds);
});
