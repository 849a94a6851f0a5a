// The service worker. scripts/serviceWorker.mjs bundles it into /worker.js.
import './appFiles';
import './pushes';
