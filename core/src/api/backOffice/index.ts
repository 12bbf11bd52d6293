export * from './insurance';
export * from './plans';
export * from './savings';
