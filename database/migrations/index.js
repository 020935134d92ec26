import createSchema from "./001-createSchema";

// The migration at index n takes the schema from user_version n to n + 1. A released migration never changes.
export const MIGRATIONS = [createSchema];
