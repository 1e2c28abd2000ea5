#!/usr/bin/env node
// The installed `tiptrack` command. The rest loads after the check, since an older Node cannot even parse it.
import { isNewEnough, OLDEST_NODE } from './launcher/node-version.js';

if (!isNewEnough(process.version)) {
  console.error(`Tiptrack needs Node ${OLDEST_NODE} or later, and this is ${process.version}. See https://nodejs.org.`);
  process.exit(1);
}
await import('../apps/server/src/cli/main.ts');
