#!/usr/bin/env node
import { createProgram } from './program';
import { reportFailure } from './report-failure';

const words = process.argv.slice(2);
createProgram()
  .parseAsync(words.length > 0 ? words : ['serve'], { from: 'user' })
  .catch(reportFailure);
