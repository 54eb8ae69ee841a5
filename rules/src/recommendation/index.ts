export * from './fill/fillDays';
