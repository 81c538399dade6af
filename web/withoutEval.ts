import { config } from 'zod';

// The page's content security policy forbids eval, and zod's probe for it would log a violation.
config({ jitless: true });
