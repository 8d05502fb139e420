import type { Clock } from '../../../src/shared/platform/deviceSources';
import { loadAdapter, mockAppState, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

describe.each(PLATFORMS)('clock on %s', platform => {
  function setUpClock() {
    jest.useFakeTimers({ now: Date.parse('2027-02-01T12:00:45Z') });
    const getTimeZone = jest.fn().mockReturnValue('America/New_York');
    const setAppState = mockAppState(mockPlatform(platform, { RNLocalize: { getTimeZone } }));
    const clock: Clock = loadAdapter('clock').clock;
    const tickTimes: string[] = [];
    const unsubscribe = clock.onTick(() =>
      tickTimes.push(new Date(clock.getNowMs()).toISOString().slice(11, 19)),
    );
    return { clock, getTimeZone, setAppState, tickTimes, unsubscribe };
  }

  it('follows a change of the time zone', () => {
    const { clock, getTimeZone } = setUpClock();
    clock.getTimeZone();

    getTimeZone.mockReturnValue('Asia/Tokyo');

    expect(clock.getTimeZone()).toBe('Asia/Tokyo');
  });

  it('ticks at the start of each minute', () => {
    const { tickTimes } = setUpClock();

    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(['12:01:00', '12:02:00']);
  });

  it('restarts ticking on a return to the foreground', () => {
    const { tickTimes, setAppState } = setUpClock();
    setAppState('background');
    jest.setSystemTime(Date.parse('2027-02-01T15:30:10Z'));

    setAppState('active');
    jest.advanceTimersByTime(60_000);

    expect(tickTimes).toEqual(['15:30:10', '15:31:00']);
  });

  it('does not tick after unsubscribing', () => {
    const { tickTimes, setAppState, unsubscribe } = setUpClock();

    unsubscribe();
    setAppState('active');
    jest.advanceTimersByTime(60_000);

    expect(tickTimes).toEqual([]);
  });
});
