// Usage: npm run simulate [-- SEED_COUNT [FIRST_SEED]]
import { simulateYear } from '../__tests__/simulation/simulateYear';

const DEFAULT_SEED_COUNT = 100;

async function simulateSeeds(seedCount: number, firstSeed: number): Promise<void> {
  // A killed process warns about each write that it attempts.
  console.warn = () => undefined;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      const { stepCount, killCount, dueAlertCount } = await simulateYear(seed);
      console.log(`Seed ${seed}: passed ${stepCount} steps, ${killCount} kills, ${dueAlertCount} due alerts`);
    } catch (error) {
      console.error(String(error));
      process.exitCode = 1;
    }
  }
}

void simulateSeeds(Number(process.argv[2] ?? DEFAULT_SEED_COUNT), Number(process.argv[3] ?? 1));
