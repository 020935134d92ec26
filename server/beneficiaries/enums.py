from django.db import models


class BeneficiaryType(models.TextChoices):
    CHILD = "child"
    PREGNANT = "pregnant"
    LACTATING = "lactating"


class BeneficiaryStatus(models.TextChoices):
    ACTIVE = "active"
    TRANSFERRED = "transferred"
    EXITED = "exited"
    DECEASED = "deceased"


class Sex(models.TextChoices):
    FEMALE = "female"
    MALE = "male"


class IdType(models.TextChoices):
    AADHAAR = "aadhaar"
    RCH = "rch"
    OTHER = "other"


class SocialCategory(models.TextChoices):
    SC = "sc"
    ST = "st"
    OBC = "obc"
    GENERAL = "general"


class PregnancyOutcome(models.TextChoices):
    LIVE_BIRTH = "liveBirth"
    STILLBIRTH = "stillbirth"
    PREGNANCY_LOSS = "pregnancyLoss"


class ExitReason(models.TextChoices):
    MOVED_AWAY = "movedAway"
    OTHER_CENTRE = "otherCentre"
    JOINED_SCHOOL = "joinedSchool"
    DECLINED = "declined"
    DEATH = "death"
    OTHER = "other"
    TURNED_SIX = "turnedSix"
    LACTATION_ENDED = "lactationEnded"
    PREGNANCY_LOSS = "pregnancyLoss"


class EntryKind(models.TextChoices):
    GROWTH = "growth"
    NUTRITION = "nutrition"
    HEALTH = "health"
    EDUCATION = "education"
    PREGNANCY_CHECK = "pregnancyCheck"


class NutritionStatus(models.TextChoices):
    NORMAL = "normal"
    MODERATE = "moderate"
    SEVERE = "severe"


MEASUREMENT_POSITIONS = ["lying", "standing"]
MEALS = ["snack", "hotMeal"]
RATION_UNITS = ["kg", "packet"]
SYMPTOMS = ["fever", "diarrhoea", "cough", "breathingDifficulty", "vomiting", "rash", "other"]
REFERRAL_FACILITIES = ["subCentre", "phc", "chc", "districtHospital", "nrc", "other"]
REFERRAL_OUTCOMES = ["pending", "treated", "admitted", "didNotGo"]
DEVELOPMENTAL_AREAS = ["physical", "language", "cognitive", "social", "creative"]
DEVELOPMENT_LEVELS = ["needsSupport", "developing", "achieved"]

DOSES = [
    *["hepB0", "opv0", "bcg"],
    *["opv1", "penta1", "rota1", "fipv1", "pcv1"],
    *["opv2", "penta2", "rota2"],
    *["opv3", "penta3", "rota3", "fipv2", "pcv2"],
    *["mr1", "fipv3", "pcvBooster", "je1", "vitaminA1"],
    *["mr2", "dptBooster1", "opvBooster", "je2", "vitaminA2"],
    *["vitaminA3", "vitaminA4", "vitaminA5", "vitaminA6", "vitaminA7", "vitaminA8", "vitaminA9"],
    *["dptBooster2", "td1", "td2", "tdBooster"],
]
