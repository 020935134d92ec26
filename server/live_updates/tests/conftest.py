from sync.tests.conftest import (  # noqa: F401
    admin,
    centre,
    coworker,
    district,
    other_admin,
    other_centre,
    sector,
    supervisor,
    worker,
)
