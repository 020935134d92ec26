import re
import unicodedata

PHONE_SEPARATOR_PATTERN = re.compile(r"[\s()-]")
PREFIXED_PHONE_PATTERN = re.compile(r"(?:\+?91|0091|0)?([0-9]{10})")


def normalize_phone(text: str) -> str:
    """Drop separators and a +91 or 0 prefix, and write digits as 0-9. The result may still be no phone number."""
    digits = "".join(str(unicodedata.decimal(character, character)) for character in text)
    compact_text = PHONE_SEPARATOR_PATTERN.sub("", digits)
    match = PREFIXED_PHONE_PATTERN.fullmatch(compact_text)
    return match[1] if match else compact_text


def normalize_identifier(identifier: str) -> str:
    return identifier.strip().lower() if "@" in identifier else normalize_phone(identifier)
