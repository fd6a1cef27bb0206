import { configureGlobal } from 'fast-check';

// The same cases on every run; another seed explores further.
configureGlobal({ seed: Number(process.env['PROPERTY_SEED'] ?? 2027) });
