/** The child process of `run.ts`: runs one epoch, and sends its report or prints its failure. */
import { runSimulation } from './simulate';

const [seed, steps] = process.argv.slice(2).map(Number);
try {
  const { trace, ...report } = await runSimulation({ seed, steps });
  process.send(report);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
