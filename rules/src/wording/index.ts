export * from './phrases';
