export * from './apiError';
export * from './generated/endpoints';
export * from './generated/inputRules';
export * from './generated/pagedEndpoints';
export { api } from './taggedApi';
