import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {defineTable} from 'storage/table';
import {z} from 'zod';

/** The address that each saved device had before its present one. Another device may be there now. */
export const previousAddresses = defineTable({
  name: 'previousAddresses',
  version: 1,
  derived: true,
  schema: z.object({host: z.string(), port: z.number()}),
});

export const reducers = {previousAddresses: previousAddresses.reducer};
export const tables = [previousAddresses];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
