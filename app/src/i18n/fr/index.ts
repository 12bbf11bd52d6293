export { calendar } from './calendar';
export { common } from './common';
export { controls } from './controls';
export { fieldErrors } from './fieldErrors';
export { errors } from './errors';
