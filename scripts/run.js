// Runs one of the project's tools, setting the checkout up first: node scripts/run.js vitest run
import { spawn } from 'node:child_process';
import { setUpCheckout } from './setup/checkout.js';
import { exitWith } from './setup/node.js';

await setUpCheckout();
const [program, ...args] = process.argv.slice(2);
await exitWith(spawn(program, args, { stdio: 'inherit' }));
