#!/usr/bin/env node
import { SetupError } from './errors.js';
import { platformProblem } from './platform.js';

try {
  // Checked before anything native is loaded, whose own failure would explain nothing.
  const problem = platformProblem();
  if (problem) throw new SetupError(problem);
  const { runCommand } = await import('./commands/run.js');
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
