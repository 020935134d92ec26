Figures = dict[str, dict[str, float]]

# Enough for grams and for scores, and coarse enough to remove floating-point error.
DECIMAL_COUNT = 3


class Tally:
    def __init__(self) -> None:
        self._amounts_by_path: dict[str, float] = {}

    def add(self, path: str, amount: float = 1) -> None:
        """Add amount to the figure at path, such as "muac.severe"."""
        if amount:
            self._amounts_by_path[path] = self._amounts_by_path.get(path, 0) + amount

    def build_figures(self) -> Figures:
        """Return the figures without their zeros."""
        figures: Figures = {}
        for path, amount in self._amounts_by_path.items():
            group, name = path.split(".")
            figures.setdefault(group, {})[name] = round(amount, DECIMAL_COUNT)
        return figures
