import { build } from './build/index.js';
import { setUpCheckout } from './setup/checkout.js';

await setUpCheckout();
await build(['demo', 'web-demo', 'replies']);
await import('../dist/demo/command.js');
