import { createRandom } from '@dev/sync/randomEdits';
import { setUpFakeServer } from '@dev/sync/setUpFakeServer';
import { Simulation } from '@dev/sync/Simulation';

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEEDS ?? 20);
const STEP_COUNT = 120;

async function runSimulation(seed: number, stepCount = STEP_COUNT) {
  const random = createRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(random.getFraction);
  const simulation = new Simulation(setUpFakeServer(), random);
  try {
    await simulation.run(stepCount);
  } finally {
    jest.restoreAllMocks();
  }
  return simulation;
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge on the latest updatedAt with seed %i',
  async (seed) => {
    expect((await runSimulation(seed)).violations).toEqual([]);
  },
);

test('a long simulation reaches every kind of fault and restore without a violation', async () => {
  const { eventCounts, violations } = await runSimulation(0, 1000);

  expect(violations).toEqual([]);
  expect([...eventCounts.keys()]).toEqual(
    expect.arrayContaining([
      'undoDelete',
      'merge',
      'replace',
      'replaceApplied',
      'mergeIntoOtherAccount',
      'restoreServer',
      'lostRequest',
      'lostResponse',
      'restart',
    ]),
  );
});
