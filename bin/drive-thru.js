#!/usr/bin/env node
import { homedir } from 'node:os';
import { join } from 'node:path';
import { useRecentNode } from '../scripts/setup/node.js';

// An installed package may be read-only, so a newer Node goes into the user's cache.
await useRecentNode(join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'drive-thru'));

// Two bundles, so that production never loads a stand-in.
await import(process.argv[2] === 'demo' ? '../dist/demo/command.js' : '../dist/server/main.js');
