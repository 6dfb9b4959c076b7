import { createFakeClock } from './createFakeClock.js';

test('fires timers in order, each at its due time', () => {
    const clock = createFakeClock({ startMillis: 0 });
    const firedAt = [];
    [300, 100, 900].forEach((delayMillis) => clock.setTimer(() => firedAt.push(clock.now()), delayMillis));

    clock.advance(500);

    expect(firedAt).toEqual([100, 300]);
});

test('holds the app’s timers while frozen, and fires them late', () => {
    const clock = createFakeClock({ startMillis: 0 });
    const firedAt = [];
    clock.setTimer(() => firedAt.push(clock.now()), 100);

    clock.freezeTimers();
    clock.advance(500);
    clock.unfreezeTimers();

    expect(firedAt).toEqual([500]);
});

test('fires native timers while frozen', () => {
    const clock = createFakeClock();
    const callback = jest.fn();
    clock.nativeClock.setTimer(callback, 100);

    clock.freezeTimers();
    clock.advance(100);

    expect(callback).toHaveBeenCalledTimes(1);
});

test('a jump moves the time of day but not the monotonic time', () => {
    const clock = createFakeClock({ startMillis: 5000 });

    clock.jump(-2000);

    expect([clock.now(), clock.getMonotonicMillis()]).toEqual([3000, 0]);
});
