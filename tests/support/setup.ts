// Runs before each file of unit tests. A worker keeps its modules, and so its compiled SQLite, from file to file.
import fc from 'fast-check';
import { afterAll } from 'vitest';
import { migrateOnce } from './diary';
import { closeDatabases } from './phoneBinding';

fc.configureGlobal({ seed: 20270106 });
await migrateOnce();
afterAll(closeDatabases);
