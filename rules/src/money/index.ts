export * from './amounts';
export * from './parseAmount';
