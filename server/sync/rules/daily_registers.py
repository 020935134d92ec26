from centres.models import DailyRegister
from centres.registers import derive_register_id
from core.errors import ConflictError
from sync.rules.centre_records import CentreRecordRules


class DailyRegisterRules(CentreRecordRules[DailyRegister]):
    def prepare_record(self, pushed: DailyRegister, stored: DailyRegister | None) -> None:
        if pushed.id != derive_register_id(pushed.centre_id, pushed.date):
            raise ConflictError("duplicateDay")
        pushed.present_child_ids = list(dict.fromkeys(pushed.present_child_ids))
        if stored and set(pushed.present_child_ids) == set(stored.present_child_ids):
            # The order in which two workers tapped the same children is no conflict.
            pushed.present_child_ids = stored.present_child_ids
