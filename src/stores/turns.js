/** Gives `inTurn(work)`, which starts each piece of work when the last has ended. */
export function takingTurns() {
  let last = Promise.resolve();
  return function inTurn(work) {
    const start = () => work();
    last = last.then(start, start);
    return last;
  };
}
