from rest_framework import status

from core.errors import RefusalError

PROBLEM_CODES = [
    *["required", "invalid", "tooShort", "tooLong", "outOfRange", "invalidPhone"],
    *["notYesOrNo", "notANumber", "unknownCondition", "unknownState", "roundedNumber", "lostCharacters", "extraCells"],
    *["repeatedCode", "ambiguousCode", "otherRegion", "ambiguousRegion", "outsideRegion"],
    *["contactInUse", "contactRepeated", "formulaError"],
]


class FileError(RefusalError):
    """The file as a whole cannot be imported."""

    def __init__(self, code: str) -> None:
        super().__init__(status.HTTP_400_BAD_REQUEST, code)


class RowError(Exception):
    """One row cannot be imported; code is one of PROBLEM_CODES."""

    def __init__(self, field: str, code: str) -> None:
        super().__init__(f"Field {field} has the problem {code}")
        self.field = field
        self.code = code
