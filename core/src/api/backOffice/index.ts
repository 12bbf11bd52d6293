export * from './claims';
export * from './insurance';
export * from './plans';
export * from './savings';
