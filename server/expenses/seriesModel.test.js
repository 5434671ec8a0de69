// Random runs against a short model of a series: the months that were deleted,
// and the instances that were paid. SEED=7 gives other runs.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addDays,
  addMonths,
  addTime,
  monthOf,
  stepMonth,
} from '@foredue/domain/dates';
import {RECURRENCES} from '@foredue/domain/recurrence';
import {pick, uniq, uniqBy} from 'es-toolkit';
import fc from 'fast-check';
import {startBusiness} from '../../dev/testing/business.js';
import {startEmptiedServer} from '../../dev/testing/emptiedServer.js';
import {changeSettings} from '../../dev/testing/reminders.js';

const START = '2025-01-01';
const server = await startEmptiedServer({now: `${START}T09:00Z`});

const onwards = ({id}) => `/expenses/${id}?scope=future`;
const editOnwards =
  changesFor =>
  ({owner}, target, size) =>
    owner.patch(onwards(target), changesFor(target, size));
const noteDeleted = (model, instances) =>
  instances.forEach(({dueDate}) => model.deleted.add(monthOf(dueDate)));

const STEPS = {
  async pay({owner, model}, {id}) {
    const paid = await owner.patch(`/expenses/${id}`, {status: 'paid'});
    model.paid.set(id, pick(paid, ['amount', 'dueDate', 'status']));
  },
  async deleteOne({owner, model}, target) {
    await owner.delete(`/expenses/${target.id}`);
    noteDeleted(model, [target]);
    model.paid.delete(target.id);
  },
  async deleteFuture({owner, model, instances}, target) {
    await owner.delete(onwards(target));
    noteDeleted(
      model,
      instances.filter(
        ({dueDate, status}) => dueDate >= target.dueDate && status !== 'paid',
      ),
    );
  },
  changeAmount: editOnwards((_, size) => ({amount: 100 + size})),
  changeDay: editOnwards(({dueDate}, size) => ({
    dueDate: addDays(stepMonth(dueDate, 0), size),
  })),
  changeRhythm: editOnwards((_, size) => ({
    recurrence: RECURRENCES[size % RECURRENCES.length],
  })),
  changeEnd: editOnwards(({dueDate}, size) => ({
    recurrenceEnd: size > 15 ? null : addMonths(dueDate, size),
  })),
  runDailyJob: (_run, _target, size) =>
    server.sweepAt(addTime(server.clock.now(), size * 4 + 1, 'days')),
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  place: fc.nat(20),
  size: fc.nat(27),
});

function assertFitsModel({model, instances}) {
  const months = instances.map(({dueDate}) => monthOf(dueDate));
  assert.deepEqual(months, uniq(months), 'a month has two instances');
  assert.deepEqual(
    months.filter(month => model.deleted.has(month)),
    [],
    'a deleted month is back',
  );
  assert.ok(
    uniqBy(instances, ({seriesId}) => seriesId).length <= 1,
    'the series has split',
  );
  for (const [id, paid] of model.paid) {
    assert.deepEqual(
      pick(instances.find(each => each.id === id) ?? {}, Object.keys(paid)),
      paid,
    );
  }
}

async function liveThrough(steps) {
  server.clock.set(`${START}T09:00Z`);
  const {id, owner, addExpense} = await startBusiness(server);
  await changeSettings(owner, {channels: {email: false}});
  await addExpense({dueDate: '2025-01-10', recurrence: 'monthly'});
  const run = {
    owner,
    model: {deleted: new Set(), paid: new Map()},
    instances: await owner.list('/expenses'),
  };

  for (const {name, place, size} of steps) {
    if (run.instances.length === 0) {
      break;
    }
    const target = run.instances[place % run.instances.length];
    // A refusal changes nothing, which the model then checks too.
    await STEPS[name](run, target, size).catch(error =>
      assert.equal(error.status, 400, error.message),
    );
    run.instances = await owner.list('/expenses');
    assertFitsModel(run);
  }
  await owner.delete(`/workspaces/${id}?confirmName=Harbor Group`);
}

test('any run of edits, payments, deletions and daily jobs keeps a series sound', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 8, maxLength: 16}),
      liveThrough,
    ),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 20),
    },
  ));
