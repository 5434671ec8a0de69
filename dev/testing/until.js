import {setTimeout as sleep} from 'node:timers/promises';

/** Asks again and again until the answer is truthy, and gives that answer. */
export async function until(ask, {seconds = 30} = {}) {
  const deadline = Date.now() + seconds * 1000;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) {
      return answer;
    }
    await sleep(25);
  }
  throw new Error(`Waited ${seconds} s in vain for ${ask}`);
}
