import memoize from "lodash/memoize";

import standards from "../data/whoLmsTables.json";

// The tables are `weightForAge` and `heightForAge`, indexed by days, and `weightForLength` and `weightForHeight`,
// indexed by centimetres. Each column is stored as the differences between consecutive scaled values.

function decodeColumn(deltas) {
  let total = 0;
  return deltas.map((delta) => {
    total += delta;
    return total / standards.scale;
  });
}

const decodeColumns = memoize(({ l, m, s }) => ({ l: decodeColumn(l), m: decodeColumn(m), s: decodeColumn(s) }));

/** Returns the first and last index of the table as `{ min, max }`. */
export function getTableRange(tableName) {
  const { firstIndex, rowsPerUnit, female } = standards.tables[tableName];
  return { min: firstIndex, max: firstIndex + (female.m.length - 1) / rowsPerUnit };
}

function interpolateColumn(column, position) {
  const lowerRow = Math.floor(position);
  return column[lowerRow] + (position - lowerRow) * (column[Math.ceil(position)] - column[lowerRow]);
}

/** Returns `{ l, m, s }` at `index`, interpolated between rows, or null outside the table. */
export function getLmsParameters(tableName, sex, index) {
  const table = standards.tables[tableName];
  const { l, m, s } = decodeColumns(table[sex]);
  // Rounding removes floating-point error, which would put 110.7 - 0.7 cm outside a table that ends at 110 cm.
  const position = Math.round((index - table.firstIndex) * table.rowsPerUnit * 1e6) / 1e6;
  if (!(position >= 0 && position <= m.length - 1)) return null;

  return { l: interpolateColumn(l, position), m: interpolateColumn(m, position), s: interpolateColumn(s, position) };
}

export function calculateLmsScore({ l, m, s }, measurement) {
  return ((measurement / m) ** l - 1) / (l * s);
}

export function calculateLmsMeasurement({ l, m, s }, zScore) {
  return m * (1 + l * s * zScore) ** (1 / l);
}
