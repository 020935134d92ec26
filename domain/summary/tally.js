import round from "lodash/round";

// Enough for grams and for scores, and coarse enough to remove floating-point error.
const DECIMAL_COUNT = 3;

/** Collects what each beneficiary adds to each figure, so that a number and the people behind it cannot differ. */
export class Tally {
  constructor() {
    this.amountsByPath = new Map();
  }

  /** Adds `amount` to the figure at `path`. `beneficiaryId` is null for a figure of the centre itself. */
  add(path, beneficiaryId, amount = 1) {
    if (amount === 0) return;
    if (!this.amountsByPath.has(path)) this.amountsByPath.set(path, new Map());
    const amounts = this.amountsByPath.get(path);
    amounts.set(beneficiaryId, (amounts.get(beneficiaryId) ?? 0) + amount);
  }

  /** Returns a Map from beneficiary id to her share of the figure at `path`. */
  getAmounts(path) {
    return this.amountsByPath.get(path) ?? new Map();
  }

  /** Returns the figures without their zeros. */
  buildFigures() {
    const figures = {};
    for (const [path, amounts] of this.amountsByPath) {
      const [group, name] = path.split(".");
      const total = [...amounts.values()].reduce((sum, amount) => sum + amount);
      figures[group] ??= {};
      figures[group][name] = round(total, DECIMAL_COUNT);
    }
    return figures;
  }
}
