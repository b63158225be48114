import { z } from "zod";

// zod compiles object schemas with `new Function`, which the content security policy forbids.
// This module must load before any that defines a schema.
z.config({ jitless: true });
