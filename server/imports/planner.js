import {Piscina} from 'piscina';
import {createTurns} from '../core/jobs/turns.js';

const TIME_LIMIT_MS = 60_000;

/** Runs ./plan.js off the main thread, where a file that takes too much can be stopped. */
export function createImportPlanner() {
  const pool = new Piscina({
    filename: new URL('./plan.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: 1024},
  });
  const inTurn = createTurns();

  async function run(input) {
    try {
      return await pool.run(input, {
        signal: AbortSignal.timeout(TIME_LIMIT_MS),
      });
    } catch (error) {
      if (
        error.name === 'AbortError' ||
        error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ) {
        return {refusal: 'too_large'};
      }
      throw error;
    }
  }

  return {
    plan: input => inTurn(input.known.workspace.id, () => run(input)),
    close: () => pool.destroy(),
  };
}
