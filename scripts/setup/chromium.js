import { existsSync } from 'node:fs';
import { findOnPath, installWithApt, runOrStop } from './shell.js';

const programs = ['chromium', 'chromium-browser', 'google-chrome'];
const macChrome = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const installed = () =>
  process.env.CHROMIUM_PATH ??
  [...programs.map(findOnPath), macChrome].filter(Boolean).find(existsSync);

/** The path of a Chromium, installing one if the machine has none. */
export async function findChromium() {
  if (installed() || installWithApt('chromium')) return installed();
  runOrStop('playwright', ['install', 'chromium']);
  const { chromium } = await import('@playwright/test');
  return chromium.executablePath();
}
