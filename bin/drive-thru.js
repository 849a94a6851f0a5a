#!/usr/bin/env node
import { homedir } from 'node:os';
import { join } from 'node:path';
import { SERVER_FLAGS, useRecentNode } from '../scripts/setup/node.js';

// An installed package may be read-only, so a newer Node goes into the user's cache.
const cache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
await useRecentNode(join(cache, 'drive-thru'), SERVER_FLAGS);

// Two bundles, so that production never loads a stand-in.
await import(process.argv[2] === 'demo' ? '../dist/demo/command.js' : '../dist/server/main.js');
