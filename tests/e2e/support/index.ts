export * from './actions';
export * from './pdf';
export * from './preview';
export * from './test';
