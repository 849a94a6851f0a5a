// Builds all that the package holds into dist/. npm also runs it when installing from git.
import { build, targets } from './build/index.js';
import { setUpCheckout } from './setup/checkout.js';

await setUpCheckout();
await build(Object.keys(targets));
