#!/usr/bin/env node
import { Refusal, SetupError } from '@shop/api';
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { importCommand } from './import-command.ts';
import { demoCommand, serveCommand } from './serve-commands.ts';

const program = new Command('home-shopping')
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(demoCommand())
  .addCommand(serveCommand())
  .addCommand(importCommand());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
