export * from './catalog';
export * from './hoursWording';
export * from './hoursYear';
export * from './nearby';
export * from './placeInPlan';
export * from './search';
