"""The fields of an import, and the headings that offices use for them."""

import re
import unicodedata

# Per field, the more specific heading comes first: "AWC name" wins over "Name" in the same file.
HEADINGS_BY_FIELD = {
    "code": "centre code|awc code|anganwadi code|anganwadi centre code|awc id|centre id|code"
    "|केंद्र कोड|केंद्र का कोड|आंगनवाड़ी कोड|आंगनवाड़ी केंद्र कोड|कोड",
    "name": "centre name|awc name|anganwadi name|anganwadi centre name|name of centre|name of awc"
    "|name of anganwadi centre|anganwadi centre|centre|awc|name"
    "|केंद्र का नाम|आंगनवाड़ी का नाम|आंगनवाड़ी केंद्र का नाम|आंगनवाड़ी केंद्र|केंद्र|नाम",
    "project": "project|project name|icds project|block|block name|परियोजना|परियोजना का नाम|ब्लॉक",
    "sector": "sector|sector name|circle|region|सेक्टर|सेक्टर का नाम|क्षेत्र",
    "village": "village|village name|village ward|ward|गांव|गांव का नाम|ग्राम|ग्राम का नाम",
    "district": "district|district name|जिला|जिले का नाम|जनपद",
    "state": "state|state name|state ut|राज्य",
    "lat": "latitude|lat|अक्षांश",
    "lng": "longitude|lng|long|lon|देशांतर",
    "rooms": "rooms|no of rooms|number of rooms|room count|कमरे|कमरों की संख्या",
    "buildingCondition": "building condition|condition|भवन की स्थिति",
    "water": "drinking water|water|पीने का पानी|पेयजल|पानी",
    "toilet": "toilet|toilets|शौचालय",
    "electricity": "electricity|बिजली",
    "kitchen": "kitchen|रसोई|रसोईघर",
    "playArea": "play area|playground|खेल की जगह|खेल का मैदान",
    "solar": "solar power|solar|सौर ऊर्जा",
    "smartTv": "smart tv|tv|स्मार्ट टीवी|टीवी",
    "workerName": "worker name|workers name|aww name|name of worker|name of aww|anganwadi worker|worker|aww"
    "|कार्यकर्ता का नाम|आंगनवाड़ी कार्यकर्ता|कार्यकर्ता",
    "workerPhone": "worker phone|workers phone|worker mobile|aww mobile|aww mobile no|aww phone|mobile|mobile no"
    "|mobile number|phone|phone no|phone number|कार्यकर्ता का फोन|मोबाइल|मोबाइल नंबर|फोन|फोन नंबर",
    "workerEmail": "worker email|workers email|aww email|email|email id|कार्यकर्ता का ईमेल|ईमेल",
}
FIELDS = list(HEADINGS_BY_FIELD)

REMARK_PATTERN = re.compile(r"\(.*?\)")
# Everything but Latin letters, digits and Devanagari, and the nukta, which people type inconsistently.
IGNORED_PATTERN = re.compile("[^a-z0-9\u0900-\u093b\u093d-\u097f]")
SPELLING_BY_VARIANT = {"center": "centre", "\u0901": "\u0902", "केन्द्र": "केंद्र", "आंगनबाडी": "आंगनवाडी"}


def build_key(text: str) -> str:
    """Return the form in which headings and listed values compare, whatever their case, spacing and punctuation."""
    key = IGNORED_PATTERN.sub("", unicodedata.normalize("NFD", text).casefold().replace("&", "and"))
    for variant, spelling in SPELLING_BY_VARIANT.items():
        key = key.replace(variant, spelling)
    return key


KEYS_BY_FIELD = {field: [build_key(name) for name in names.split("|")] for field, names in HEADINGS_BY_FIELD.items()}


def suggest_columns(headings: list[str]) -> dict[str, int]:
    """Return the column index of each field that has a known heading. A repeated heading is left to the user."""
    keys = [build_key(REMARK_PATTERN.sub("", heading)) for heading in headings]
    columns = {}
    for field, known_keys in KEYS_BY_FIELD.items():
        matching_key = next((key for key in known_keys if key in keys), None)
        if matching_key and keys.count(matching_key) == 1:
            columns[field] = keys.index(matching_key)
    return columns
