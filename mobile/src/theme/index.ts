export * from './colors';
export * from './libraryThemes';
export * from './scales';
export * from './tone';
export * from './type';
