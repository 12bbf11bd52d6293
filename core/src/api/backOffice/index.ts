export * from './claims';
export * from './directory';
export * from './imports';
export * from './insurance';
export * from './plans';

export * from './funds';
export * from './savings';
export * from './transactions';

export * from './audit';
export * from './bankFiles';
export * from './members';
export * from './payrollChanges';
