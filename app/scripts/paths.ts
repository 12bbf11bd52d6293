import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');
export const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);
export const REACT_NATIVE_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/react-native/cli.js');
