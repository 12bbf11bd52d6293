import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which hashes passwords and shares the CPU with the other test workers.
configure({ asyncUtilTimeout: 15_000 });
