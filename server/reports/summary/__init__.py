"""The figures of a centre and month. Each module mirrors the one of the same name in the app's domain/summary/."""
