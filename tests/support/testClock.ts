/** A clock that a test advances. With `isRunning`, it also follows real time. */
export function createTestClock({ isRunning }) {
  const startTime = Date.now();
  const timers = new Set();
  let offsetMs = 0;

  const getTime = () => (isRunning ? Date.now() : startTime) + offsetMs;

  function startTimer(callback, delayMs) {
    const timer = {
      dueAt: getTime() + delayMs,
      cancel() {
        timers.delete(timer);
        clearTimeout(realTimer);
      },
      fire() {
        timer.cancel();
        callback();
      },
    };
    const realTimer = isRunning ? setTimeout(timer.fire, delayMs) : undefined;
    timers.add(timer);
    return timer.cancel;
  }

  /** Fires the timers that fall due, in order, and awaits `afterTimer` after each. */
  async function advanceTime(durationMs, afterTimer) {
    const endTime = getTime() + durationMs;
    const findNextTimer = () =>
      [...timers]
        .filter(({ dueAt }) => dueAt <= endTime)
        .sort((first, second) => first.dueAt - second.dueAt)[0];
    for (let timer = findNextTimer(); timer; timer = findNextTimer()) {
      offsetMs += Math.max(0, timer.dueAt - getTime());
      timer.fire();
      await afterTimer();
    }
    offsetMs += Math.max(0, endTime - getTime());
  }

  return {
    getTime,
    startTimer,
    advanceTime,
    cancelTimers: () => timers.forEach((timer) => timer.cancel()),
  };
}
