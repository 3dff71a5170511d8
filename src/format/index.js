export * from './dates';
export { configureFormat } from './locale';
export * from './numbers';
export * from './parseDecimal';
export * from './webUrls';
