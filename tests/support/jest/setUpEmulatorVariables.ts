import { getEmulatorVariables } from '../../../dev/nodeEnvironment';

// Unit tests get these too, so that no test can reach a real project by accident.
Object.assign(process.env, getEmulatorVariables());
