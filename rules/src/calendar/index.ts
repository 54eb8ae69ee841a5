export * from './clock';
export * from './dates';
