// Runs its arguments as a command in the server's Poetry environment, for example: pytest -q
import { spawnSync } from 'node:child_process';

const backendDirectory = new URL('../backend', import.meta.url);

function runWithPoetry(commandArguments, stdio) {
  return spawnSync('poetry', ['run', ...commandArguments], { cwd: backendDirectory, stdio });
}

const importCheck = runWithPoetry(['python', '-c', 'import django'], 'ignore');
if (importCheck.status !== 0) {
  console.error(
    importCheck.error
      ? 'Poetry is not on PATH. The server needs it: see the prerequisites in README.md.'
      : "The server's packages are not installed. Run `poetry install` in backend/, then repeat this command.",
  );
  process.exit(1);
}

process.exit(runWithPoetry(process.argv.slice(2), 'inherit').status ?? 1);
