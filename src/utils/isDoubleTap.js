const DOUBLE_TAP_MS = 500;

let lastTapAt = 0;

/** For a button whose item leaves at once, so that the next one slides under a second tap. */
export function isDoubleTap() {
  const isTooSoon = Math.abs(Date.now() - lastTapAt) <= DOUBLE_TAP_MS;
  lastTapAt = isTooSoon ? lastTapAt : Date.now();
  return isTooSoon;
}
