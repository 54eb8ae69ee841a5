export * from './filters';
export * from './ranking';
export * from './sampleHotels';
