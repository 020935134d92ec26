from django.apps import AppConfig

from core.signals import records_changed


class ReportsConfig(AppConfig):
    name = "reports"

    def ready(self) -> None:
        # The receiver imports models, which are not loaded when this module is.
        from reports.receivers import schedule_summary_refresh

        records_changed.connect(schedule_summary_refresh)
