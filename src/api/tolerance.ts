import type { Module } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import { knownPart, UNKNOWN } from './knownValues';
import { OUTDATED } from './refusal';

const name = Symbol('tolerance');

declare module '@reduxjs/toolkit/query' {
  /* eslint-disable @typescript-eslint/no-unused-vars -- merged declarations repeat the parameters */
  interface ApiModules<BaseQuery, Definitions, ReducerPath, TagTypes> {
    [name]: object;
  }
}

/** Makes every endpoint read only the `knownPart` of its answer, so that none can forget to. */
export const toleranceModule: Module<typeof name> = {
  name,
  init: () => ({
    injectEndpoint(_name, definition) {
      for (const key of ['rawResponseSchema', 'responseSchema'] as const) {
        const schema = definition[key];
        if (!(schema instanceof z.ZodType)) continue;
        definition[key] = z.preprocess((answer, context) => {
          const part = knownPart(schema, answer);
          if (part === UNKNOWN) context.addIssue(OUTDATED.message);
          return part;
        }, schema);
      }
    },
  }),
};
