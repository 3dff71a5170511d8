export * from './dates';
export { configureFormat } from './locale';
export * from './names';
export * from './nonBreakingSpaces';
export * from './numbers';
export * from './parseDecimal';
export * from './textLength';
export * from './webUrls';
