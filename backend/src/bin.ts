#!/usr/bin/env node
// Node maps only the files that it loads after this.
process.setSourceMapsEnabled(true);
await import('./cli');

export {};
