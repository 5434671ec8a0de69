const MAX_STEPS_BACK = 6;

/**
 * Gives `reach(control, {path, trail})`, which brings a control that was seen
 * earlier back on show. It tries the cheapest way first.
 */
export function createWayfinder({driver, wording: {common}, restart}) {
  function find({key, stack, name}, controls = driver.controls()) {
    const repeats = controls.filter(
      each => each.key === key && each.stack === stack,
    );
    return repeats.find(each => each.name === name) ?? repeats[0];
  }

  async function follow(steps, control) {
    for (const step of steps) {
      const found = find(step);
      if (!found) {
        return undefined;
      }
      await driver.press(found);
    }
    return find(control);
  }

  const wayBack = controls =>
    [common.discard.confirm, common.close, common.back]
      .map(name => controls.find(each => each.name === name))
      .find(Boolean);

  /** Goes back until some step of the path shows, and follows it from there. */
  async function rejoin(path, control) {
    for (let count = 0; count < MAX_STEPS_BACK; count += 1) {
      const controls = driver.controls();
      const index = [...path, control].findLastIndex(step =>
        find(step, controls),
      );
      if (index >= 0) {
        return follow(path.slice(index), control);
      }
      const back = wayBack(controls);
      if (!back) {
        break;
      }
      await driver.press(back);
    }
    return undefined;
  }

  async function replay(steps, control) {
    await restart();
    return follow(steps, control);
  }

  return async (control, {path, trail}) =>
    (await rejoin(path, control)) ??
    (await replay(path, control)) ??
    (await replay(trail, control));
}
