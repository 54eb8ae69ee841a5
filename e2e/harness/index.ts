export { expect } from '@playwright/test';
export * from './accounts';
export * from './backend';
export * from './browser';
export * from './fixtures';
export * from './network';
export * from './touch';
