export * from './clock';
export * from './dates';
export * from './fieldErrors';
export * from './fields';
export * from './language';
export * from './money';
export * from './provinces';
export * from './terms';

export * from './api/auth';
export * from './api/claims';
export * from './api/endpoint';
export * from './api/errors';
export * from './api/files';
export * from './api/home';
export * from './api/plans';

export * from './insurance/benefits';
export * from './insurance/claim';
export * from './insurance/coverage';
export * from './insurance/findClaimViolation';
export * from './insurance/hsa';
export * from './insurance/insurancePlan';
export * from './insurance/reimbursement';
export * from './insurance/remainder';

export * from './savings/savingsPlan';
